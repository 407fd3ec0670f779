import { writeFile } from 'node:fs/promises';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import proj4 from 'proj4';
import writeXlsxFile from 'write-excel-file/node';
import type { Position } from '../../server/src/services/facts/files/shapefiles.ts';
import type { Point } from '../../server/src/services/facts/geometry.ts';

export type Row = Record<string, string | number>;

export interface ShapeRecord {
  attributes: Row;
  /** Clockwise around a part, and the other way around a hole. */
  rings: Position[][];
}

/** EPSG:5186, as the publishers' .prj files spell it. */
const CENTRAL_BELT =
  'PROJCS["Korea_2000_Korea_Central_Belt_2010",GEOGCS["GCS_Korea_2000",DATUM["D_Korea_2000",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",200000.0],PARAMETER["False_Northing",600000.0],PARAMETER["Central_Meridian",127.0],PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",38.0],UNIT["Meter",1.0]]';
const toCentralBelt = proj4('WGS84', CENTRAL_BELT);
const POLYGON = 5;
const FIELD_BYTES = 80;

const withHeader = (rows: Row[]): (string | number)[][] => [
  Object.keys(rows[0] ?? {}),
  ...rows.map(row => Object.values(row)),
];

export async function writeWorkbook(
  file: string,
  rows: Row[],
  notice?: string,
): Promise<string> {
  const above = notice ? [[notice]] : [];
  await writeXlsxFile([...above, ...withHeader(rows)]).toFile(file);
  return file;
}

export async function writeCsv(
  file: string,
  rows: Row[],
  { encoding = 'utf8', addBOM = false, delimiter = ',' } = {},
): Promise<string> {
  const text = Papa.unparse(withHeader(rows), { delimiter });
  await writeFile(file, iconv.encode(text, encoding, { addBOM }));
  return file;
}

export function squareAround({ lng, lat }: Point, metres: number): Position[] {
  const [x, y] = toCentralBelt.forward<Position>([lng, lat]);
  return [
    [x - metres, y - metres],
    [x - metres, y + metres],
    [x + metres, y + metres],
    [x + metres, y - metres],
    [x - metres, y - metres],
  ];
}

// Bounding boxes are left at zero, since the importer reads none of them.
function shpOf(records: ShapeRecord[]): Buffer {
  const body = records.map(({ rings }, index) => {
    const points = rings.flat();
    const starts = rings.map((_, ring) => rings.slice(0, ring).flat().length);
    const record = Buffer.concat([
      Buffer.alloc(44),
      Buffer.from(Int32Array.of(rings.length, points.length, ...starts).buffer),
      Buffer.from(Float64Array.from(points.flat()).buffer),
    ]);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(POLYGON, 8);
    return record;
  });
  const file = Buffer.concat([Buffer.alloc(100), ...body]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(POLYGON, 32);
  return file;
}

function dbfOf(rows: Row[], encoding: string): Buffer {
  const names = Object.keys(rows[0] ?? {});
  const recordBytes = 1 + names.length * FIELD_BYTES;
  const header = Buffer.alloc(32 * (names.length + 1) + 1);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(recordBytes, 10);
  names.forEach((name, index) => {
    const at = 32 * (index + 1);
    header.write(name, at);
    header.write('C', at + 11);
    header.writeUInt8(FIELD_BYTES, at + 16);
  });
  header.write('\r', header.length - 1);
  const records = rows.map(row => {
    const record = Buffer.alloc(recordBytes, ' ');
    Object.values(row).forEach((value, index) =>
      record.set(iconv.encode(`${value}`, encoding), 1 + index * FIELD_BYTES),
    );
    return record;
  });
  return Buffer.concat([header, ...records]);
}

/** The parts of one shapefile, by file name. */
export const shapefileParts = (
  name: string,
  records: ShapeRecord[],
  encoding = '949',
): Record<string, Buffer> => ({
  [`${name}.shp`]: shpOf(records),
  [`${name}.dbf`]: dbfOf(
    records.map(({ attributes }) => attributes),
    encoding,
  ),
  [`${name}.prj`]: Buffer.from(CENTRAL_BELT),
  [`${name}.cpg`]: Buffer.from(encoding),
});

export async function writeZip(
  file: string,
  members: Record<string, Buffer>,
): Promise<string> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  for (const [name, bytes] of Object.entries(members)) {
    await zip.add(name, new Uint8ArrayReader(bytes));
  }
  await writeFile(file, await zip.close());
  return file;
}
