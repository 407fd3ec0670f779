import type { Point, Scene, Shape } from './scene';

interface Box {
  centre: number;
  top: number;
  width: number;
  height: number;
}

interface PlacedName extends Box {
  code: string;
  text: string;
  isOwn: boolean;
}

const LINE_HEIGHT = 17;
const HANGUL_WIDTH = 11;
const LATIN_WIDTH = 6.5;
const GAP = 4;
const PIN = { width: 24, height: 32 };
const SCALE_CORNER = { width: 88, height: 36 };

const widthOf = (text: string) =>
  [...text].reduce(
    (sum, letter) =>
      sum + (/[가-힣]/.test(letter) ? HANGUL_WIDTH : LATIN_WIDTH),
    0,
  );

const touch = (a: Box, b: Box) =>
  Math.abs(a.centre - b.centre) < (a.width + b.width) / 2 + GAP &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const pinBox = ({ x, y }: Point): Box => ({
  ...PIN,
  centre: x,
  top: y - PIN.height,
});

/** The district's name, then each neighbour's that has room. */
export function placeNames(
  { size, district, neighbours, pin }: Scene,
  nameOf: (code: string) => string,
): PlacedName[] {
  function nameAtMiddle(shape: Shape): PlacedName[] {
    const [code, ...sharers] = shape.codes;
    // An outline that several districts share is none of them alone.
    if (!code || sharers.length > 0) return [];
    const text = nameOf(code);
    const name = {
      code,
      text,
      isOwn: shape === district,
      centre: shape.middle.x,
      top: shape.middle.y - LINE_HEIGHT / 2,
      width: widthOf(text),
      height: LINE_HEIGHT,
    };
    // Wider than its land, a neighbour's name would seem to be another's.
    if (!name.isOwn) return name.width <= shape.width ? [name] : [];
    const isUnderPin = pin && touch(name, pinBox(pin));
    return [isUnderPin ? { ...name, top: pin.y + GAP } : name];
  }

  const isWhole = ({ centre, top, width, height }: Box) =>
    centre - width / 2 >= GAP &&
    centre + width / 2 <= size.width - GAP &&
    top >= GAP &&
    top + height <= size.height - GAP;

  const scaleBox = {
    ...SCALE_CORNER,
    centre: SCALE_CORNER.width / 2,
    top: size.height - SCALE_CORNER.height,
  };
  const obstacles = pin ? [scaleBox, pinBox(pin)] : [scaleBox];
  const placed: PlacedName[] = [];
  const shapes = district ? [district, ...neighbours] : neighbours;
  for (const name of shapes.flatMap(nameAtMiddle)) {
    const isFree = ![...obstacles, ...placed].some(box => touch(name, box));
    if (isFree && isWhole(name)) placed.push(name);
  }
  return placed;
}
