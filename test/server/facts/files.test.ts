import { readFile, writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import {
  shapefileParts,
  squareAround,
  writeCsv,
  writeWorkbook,
  writeZip,
} from '../../../dev/sample/factFiles.ts';
import { basicRow, factsWorld, HOME, HOME_PARCEL } from './support.ts';

const { world, pathTo, importFiles, factsOf, storedRows } = await factsWorld();

const csv = (rows, options?) => writeCsv(pathTo('file.csv'), rows, options);
const workbook = rows => writeWorkbook(pathTo('file.xlsx'), rows);
const zip = members => writeZip(pathTo('file.zip'), members);

async function written(name, content) {
  await writeFile(pathTo(name), content);
  return pathTo(name);
}

async function edited(pending, edit) {
  const file = await pending;
  await writeFile(file, edit(await readFile(file)));
  return file;
}

const cutShort = bytes => bytes.subarray(0, -60);

function spoilFirstMember(bytes) {
  const dataStart = 30 + bytes.readUInt16LE(26) + bytes.readUInt16LE(28);
  bytes[dataStart + 40] ^= 1;
  return bytes;
}

const manyRows = count =>
  Array.from({ length: count }, (_, index) =>
    basicRow({
      단지코드: `B${index}`,
      법정동주소: `서울특별시 마포구 아현동 ${index}`,
      도로명주소: '',
    }),
  );

const PARCELS = shapefileParts(
  'a',
  [HOME_PARCEL, '1144010100100010000'].map(A1 => ({
    attributes: { A1 },
    rings: [squareAround(HOME, 9)],
  })),
);

describe('a file gives the same facts', () => {
  test.each(
    Object.entries({
      'as UTF-8': () => csv([basicRow()]),
      'with a byte-order mark': () => csv([basicRow()], { addBOM: true }),
      'as CP949': () => csv([basicRow()], { encoding: 'cp949' }),
      "as Excel's Unicode text": () =>
        csv([basicRow()], {
          encoding: 'utf16le',
          addBOM: true,
          delimiter: '\t',
        }),
      'with semicolons': () => csv([basicRow()], { delimiter: ';' }),
      'with a title and empty rows': () =>
        edited(
          csv([basicRow()]),
          text => `단지 기본정보\r\n\r\n${text}\r\n,,,\r\n\r\n`,
        ),
      'with its columns reversed and padded': () =>
        csv([
          Object.fromEntries(
            Object.entries(basicRow())
              .map(([column, cell]) => [` ${column} `, ` ${cell} `])
              .reverse(),
          ),
        ]),
      'with numbers and dates spelled out': () =>
        csv([
          basicRow({
            세대수: '1,360',
            총주차대수: '1.7E3',
            사용승인일: '7/18/2004',
          }),
        ]),
      'with number and date cells': () =>
        workbook([basicRow({ 세대수: 1360, 사용승인일: 38186 })]),
      'under the wrong extension': () =>
        writeWorkbook(pathTo('workbook.csv'), [basicRow()]),
    }),
  )('%s', async (_, write) => {
    await importFiles(workbook([basicRow()]));
    expect((await factsOf()).builder).toBe('(주)똠방건설');
    const [file] = await importFiles(write());
    expect(file).toMatchObject({ read: 1, matched: 1, changed: false });
  });
});

describe('a file is refused by name and cause, and changes nothing,', () => {
  const { 시공사, ...withoutBuilder } = basicRow();

  test.each([
    ['when missing', () => pathTo('nowhere.csv'), 'no such file'],
    ['when empty', () => written('file.csv', ''), 'it is empty'],
    [
      'when of another kind',
      () => csv([{ 이름: '까치', 나이: 3 }]),
      'no known file',
    ],
    [
      'when a web page',
      () => written('file.xlsx', '<html>로그인</html>'),
      'no known file',
    ],
    [
      'with only a header',
      () => written('file.csv', Object.keys(basicRow()).join()),
      'no rows',
    ],
    [
      'without a column',
      () => csv([withoutBuilder]),
      'K-apt basic file, but has no column 시공사',
    ],
    [
      'with a doubtful number',
      () => csv([basicRow({ 세대수: '1.360' })]),
      'row 2: 세대수 "1.360" is not a whole number',
    ],
    [
      'with no usable row',
      () => csv([basicRow({ 단지코드: '' })]),
      'no code or name',
    ],
    [
      'when text is cut short',
      () => edited(csv(manyRows(900)), cutShort),
      'row 901 has',
    ],
    [
      'when a workbook is cut short',
      () => edited(workbook(manyRows(9)), cutShort),
      'damaged',
    ],
    [
      'when a zip is cut short',
      () => edited(zip(PARCELS), cutShort),
      'damaged',
    ],
    [
      'when bytes in a zip are spoiled',
      () => edited(zip(PARCELS), spoilFirstMember),
      'damaged',
    ],
    [
      'when a .dbf has no .shp',
      () => written('b.dbf', PARCELS['a.dbf']),
      'no .shp file',
    ],
    [
      'when a .prj has no .shp',
      () => written('c.prj', PARCELS['a.prj']),
      'no .shp file',
    ],
    [
      'when a .shp has no .dbf',
      () => zip({ 'a.shp': PARCELS['a.shp'] }),
      'no .dbf file',
    ],
    [
      'when a .shp lacks records',
      () => zip({ ...PARCELS, 'a.shp': PARCELS['a.shp'].subarray(0, 236) }),
      'differ in length',
    ],
    [
      'with the wrong projection',
      () => zip({ ...PARCELS, 'a.prj': Buffer.from('EPSG:3857') }),
      'outside Korea',
    ],
  ])('%s', async (_, write, cause) => {
    await importFiles(workbook([basicRow()]));
    const before = await storedRows();
    const file = await write();
    const { message } = await importFiles(file).catch(error => error);
    expect(message).toContain(file);
    expect(message).toContain(cause);
    expect(await storedRows()).toEqual(before);
  });
});

test('good files are imported in the same run as a bad one', async () => {
  const bad = await edited(csv(manyRows(900)), cutShort);
  await expect(
    importFiles(zip(PARCELS), bad, workbook([basicRow()])),
  ).rejects.toThrow(bad);
  expect(await factsOf()).toMatchObject({
    units: 1360,
    lat: expect.closeTo(HOME.lat, 4),
  });
  expect(world.logs.at(-1)).toMatchObject({
    level: 'error',
    imported: [{ kind: 'parcels' }, { kind: 'K-apt basic' }],
    failed: [{ file: bad }],
  });
});

test('one mistyped row in hundreds is skipped and named', async () => {
  const [file] = await importFiles(
    csv([basicRow({ 세대수: '많음' }), ...manyRows(200)]),
  );
  expect(file).toMatchObject({
    read: 201,
    skipped: 1,
    firstUnreadable: 'row 2: 세대수 "많음" is not a whole number',
  });
});
