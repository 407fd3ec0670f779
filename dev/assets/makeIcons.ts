import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const APP = path.resolve(import.meta.dirname, '../../app');
const ANDROID = path.join(APP, 'android/app/src/main/res');
const IOS = path.join(APP, 'ios/Jipkkachi/Images.xcassets');

const SIDE = 1024;
const source = await readFile(new URL('magpie.svg', import.meta.url), 'utf8');
const [definitions] = source.match(/<defs>.*<\/defs>/s)!;

/** `share` is how much of the picture's side the drawing's square takes. */
function picture(content: string, share = 1): string {
  const side = SIDE / share;
  const corner = (SIDE - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}"
    viewBox="${corner} ${corner} ${side} ${side}">${definitions}${content}</svg>`;
}

const SKY = '<use href="#sky"/>';
const FOREGROUND = '<use href="#magpie"/><use href="#house"/>';
const TILE = `
  <clipPath id="tile"><rect width="${SIDE}" height="${SIDE}" rx="230"/></clipPath>
  <g clip-path="url(#tile)">${SKY}${FOREGROUND}</g>`;
const SILHOUETTE = `
  <style>
    #magpie * { fill: white; stroke: white }
    #magpie .line { fill: none }
    #magpie .light { fill: black }
    #magpie .detail { display: none }
  </style>
  <mask id="silhouette"><use href="#magpie" x="26" y="44"/></mask>
  <rect width="${SIDE}" height="${SIDE}" fill="white" mask="url(#silhouette)"/>`;

const LAUNCH_ICON_POINTS = 120;
const ANDROID_LAUNCH_DP = 288;
const ADAPTIVE_DP = 108;
/** A launcher shows the middle 72 dp of an adaptive icon. */
const ADAPTIVE_SHARE = 72 / ADAPTIVE_DP;
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const adaptive = (layer: string) => ({
  dp: ADAPTIVE_DP,
  svg: picture(layer, ADAPTIVE_SHARE),
});

const ANDROID_IMAGES = {
  'mipmap/ic_launcher': { dp: 48, svg: picture(TILE, 44 / 48) },
  'mipmap/ic_launcher_background': adaptive(SKY),
  'mipmap/ic_launcher_foreground': adaptive(FOREGROUND),
  'mipmap/ic_launcher_monochrome': adaptive(SILHOUETTE),
  'drawable/ic_notification': { dp: 24, svg: picture(SILHOUETTE, 1.35) },
  'drawable/launch_icon': {
    dp: ANDROID_LAUNCH_DP,
    svg: picture(TILE, LAUNCH_ICON_POINTS / ANDROID_LAUNCH_DP),
  },
};

const render = (svg: string, pixels: number) =>
  sharp(Buffer.from(svg)).resize(pixels).png({ compressionLevel: 9 });

async function save(file: string, content: Buffer | string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}

interface CatalogImage {
  idiom: string;
  scale: number;
  /** Only an app icon states its size. */
  points?: number;
}

async function saveCatalog<Image extends CatalogImage>(
  folder: string,
  images: Image[],
  draw: (image: Image) => Promise<Buffer>,
): Promise<void> {
  const entries = [];
  for (const image of images) {
    const { idiom, scale, points } = image;
    const filename = `icon${points ?? ''}@${scale}x.png`;
    await save(path.join(IOS, folder, filename), await draw(image));
    const size = points && `${points}x${points}`;
    entries.push({ filename, idiom, scale: `${scale}x`, size });
  }
  const contents = { images: entries, info: { author: 'xcode', version: 1 } };
  await save(
    path.join(IOS, folder, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

for (const [resource, { dp, svg }] of Object.entries(ANDROID_IMAGES)) {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const file = `${resource.replace('/', `-${density}/`)}.png`;
    await save(
      path.join(ANDROID, file),
      await render(svg, dp * scale).toBuffer(),
    );
  }
}

await saveCatalog(
  'AppIcon.appiconset',
  [
    ...[20, 29, 40, 60].flatMap(points =>
      [2, 3].map(scale => ({ idiom: 'iphone', points, scale })),
    ),
    { idiom: 'ios-marketing', points: 1024, scale: 1 },
  ],
  // The App Store refuses an icon that has an alpha channel.
  ({ points, scale }) =>
    render(picture(SKY + FOREGROUND), points * scale)
      .removeAlpha()
      .toBuffer(),
);

await saveCatalog(
  'LaunchIcon.imageset',
  [2, 3].map(scale => ({ idiom: 'universal', scale })),
  ({ scale }) => render(picture(TILE), LAUNCH_ICON_POINTS * scale).toBuffer(),
);

// The welcome screen shows this one.
await save(
  path.join(APP, 'assets/icon.png'),
  await render(picture(TILE), 384).toBuffer(),
);
