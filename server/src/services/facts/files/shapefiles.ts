import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { Geometry } from 'geojson';
import proj4 from 'proj4';
import { openDbf, openShp } from 'shapefile';
import type { Point } from '../geometry.ts';
import { stemOf, type Member } from './archives.ts';
import { BadFile } from './BadFile.ts';
import type { ReportProgress } from './tables.ts';

export type Position = [x: number, y: number];

export interface Shape {
  /** Each part's outer ring, then its holes, in the file's own units. */
  parts: Position[][][];
  toPoint(position: Position): Point;
}

export interface Feature {
  attributes: Record<string, unknown>;
  shape: Shape;
}

/** What the publishers use, and what a shapefile with no .prj is taken for. */
const EPSG_5186 =
  '+proj=tmerc +lat_0=38 +lon_0=127 +k=1 +x_0=200000 +y_0=600000 +ellps=GRS80 +units=m';

const hasExtension = ({ name }: Member, extension: string): boolean =>
  path.extname(name).toLowerCase() === extension;

function partsOf(geometry: Geometry | null): number[][][][] {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
}

async function* readShapefile(
  shp: Member,
  members: Member[],
  onBytes: (count: number) => void,
): AsyncGenerator<Feature> {
  const [dbf, prj, cpg] = ['.dbf', '.prj', '.cpg'].map(extension =>
    members.find(
      member =>
        stemOf(member.name) === stemOf(shp.name) &&
        hasExtension(member, extension),
    ),
  );
  if (!dbf) throw new BadFile(`${shp.name} has no .dbf file beside it`);

  const projection = proj4(prj ? await text(prj.stream()) : EPSG_5186, 'WGS84');
  const toPoint = (position: Position): Point => {
    const [lng, lat] = projection.forward(position);
    return { lng, lat };
  };
  const isUtf8 = cpg && /utf-?8|65001/i.test(await text(cpg.stream()));
  const [dbfBytes, shpBytes] = [dbf.stream(), shp.stream()];
  try {
    const records = await openDbf(dbfBytes, {
      encoding: isUtf8 ? 'utf-8' : 'windows-949',
    });
    const geometries = await openShp(shpBytes);
    shpBytes.on('data', (chunk: Buffer) => onBytes(chunk.length));
    for (;;) {
      const record = await records.read();
      const geometry = await geometries.read();
      if (record.done !== geometry.done) {
        throw new BadFile(
          `${shp.name} and its .dbf differ in length: one was cut short`,
        );
      }
      if (record.done) return;
      yield {
        attributes: record.value ?? {},
        shape: { parts: partsOf(geometry.value) as Shape['parts'], toPoint },
      };
    }
  } finally {
    dbfBytes.destroy();
    shpBytes.destroy();
  }
}

/** The features of every shapefile among `members`, one after another. */
export async function* readFeatures(
  members: Member[],
  report: ReportProgress,
): AsyncGenerator<Feature> {
  const shps = members.filter(member => hasExtension(member, '.shp'));
  if (shps.length === 0) {
    throw new BadFile(
      'there is no .shp file with the shapes; give a shapefile as its whole zip, and any other file unzipped',
    );
  }
  const total = shps.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  for (const shp of shps) {
    yield* readShapefile(shp, members, count => report((done += count), total));
  }
}
