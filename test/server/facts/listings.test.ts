import { expect, test } from 'vitest';
import { writeCsv, writeWorkbook } from '../../../dev/sample/factFiles.ts';
import { filing } from '../../support/world.ts';
import { basicRow, factsWorld, HOME, seoulRow } from './support.ts';

const { world, pathTo, importFiles, factsOf, storedRows } = await factsWorld();

const CODE = { 단지코드: 'A10000001' };
const workbook = (name, rows) =>
  writeWorkbook(pathTo(`${name}.xlsx`), rows, '참고용 자료입니다.');
const basic = (rows = [basicRow()]) => workbook('basic', rows);
const seoul = (rows = [seoulRow()]) =>
  writeCsv(pathTo('seoul.csv'), rows, { encoding: 'cp949' });
const areas = () =>
  workbook('areas', [
    { ...CODE, 관리비부과면적: '20000.0', '주거전용면적(세부)': '59.97' },
    { ...CODE, 관리비부과면적: '20000.0', '주거전용면적(세부)': '84.99' },
  ]);
const fees = (byMonth, column = '공용관리비계') =>
  workbook(
    'fees',
    Object.entries(byMonth).map(([month, fee]) => ({
      ...CODE,
      '발생년월(YYYYMM)': month,
      [column]: fee,
    })),
  );
const everyFile = () => [
  basic(),
  areas(),
  fees({ 202604: '2.0E7', 202605: '2.6926393E7' }),
  seoul(),
];

test('before any import, every fact is missing', async () => {
  const { pois, schoolDistricts, ...values } = await factsOf();
  expect([...pois, ...schoolDistricts]).toEqual([]);
  expect(new Set(Object.values(values))).toEqual(new Set([null]));
});

test('the K-apt workbooks and the Seoul file describe a complex', async () => {
  await importFiles(...everyFile());
  expect(await factsOf()).toMatchObject({
    ...HOME,
    units: 1360,
    builder: '(주)똠방건설',
    heating: '지역난방',
    parkingPerUnit: 1.25,
    feePerM2: 1346,
    feeMonth: '2026-05',
  });
});

test('the files give the same facts in reverse, one run each', async () => {
  const files = await Promise.all(everyFile());
  for (const file of files.toReversed()) await importFiles(file);
  const [facts, rows] = [await factsOf(), await storedRows()];
  expect(facts).toMatchObject({ ...HOME, units: 1360, feePerM2: 1346 });

  const again = await importFiles(...files);
  expect(again.map(({ changed }) => changed)).toEqual([
    false,
    false,
    false,
    false,
  ]);
  expect(await storedRows()).toEqual(rows);
});

test('a running API shows the facts after an import', async () => {
  const builder = async () =>
    (await world.call('GET', `/complexes/${filing().complexId}`)).body.builder;
  await importFiles(basic());
  await expect.poll(builder).toBe('(주)똠방건설');
  await importFiles(basic([basicRow({ 시공사: '누리건설' })]));
  await expect.poll(builder).toBe('누리건설');
});

test('the Seoul file fills what K-apt leaves blank or fills with nonsense', async () => {
  await importFiles(
    basic([basicRow({ 시공사: '.', 총주차대수: '1', 난방방식: '' })]),
  );
  expect(await factsOf()).toMatchObject({
    builder: null,
    heating: null,
    parkingPerUnit: null,
  });
  await importFiles(seoul());
  expect(await factsOf()).toMatchObject({
    units: 1360,
    builder: '한빛건설',
    heating: '개별난방',
    parkingPerUnit: 1.1,
  });
});

test("the Seoul file's last address part is a lot, unless it is the road's number", async () => {
  const row = seoulRow({ 'k-아파트명': '누리채', 나머지주소: '520번지' });
  await importFiles(seoul([row]));
  expect((await factsOf()).units).toBe(1000);
  await importFiles(
    seoul([
      {
        ...row,
        나머지주소: '520',
        kapt도로명주소: '서울특별시 마포구 백범로 520',
      },
    ]),
  );
  expect((await factsOf()).units).toBeNull();
});

test('the fee is that of the latest month ever reported', async () => {
  const feeAfter = async file => {
    await importFiles(file);
    const { feeMonth, feePerM2 } = await factsOf();
    return [feeMonth, feePerM2];
  };
  await importFiles(basic());
  expect(await feeAfter(fees({ 202605: 24e6 }))).toEqual([null, null]);
  expect(await feeAfter(areas())).toEqual(['2026-05', 1200]);
  expect(await feeAfter(fees({ 202512: 30e6 }))).toEqual(['2026-05', 1200]);
  expect(await feeAfter(fees({ 202605: 22e6, 202606: 0 }))).toEqual([
    '2026-05',
    1100,
  ]);
  expect(await feeAfter(fees({ 202610: 26e6 }, '공용관리비(합계)'))).toEqual([
    '2026-10',
    1300,
  ]);
});

test('a point outside its own district is dropped, and the rest is kept', async () => {
  const [file] = await importFiles(
    seoul([seoulRow({ 좌표X: 127.06, 좌표Y: 37.5 })]),
  );
  expect(file.notes).toEqual({ 'point outside its district': 1 });
  expect(await factsOf()).toMatchObject({ lat: null, lng: null, units: 1000 });
});

test('the closing line counts the rows of each file', async () => {
  const elsewhere = { 도로명주소: '', 단지명: '누리채' };
  await importFiles(
    areas(),
    basic([
      basicRow(),
      basicRow({
        ...elsewhere,
        단지코드: 'A2',
        법정동주소: '서울특별시 마포구 아현동 1',
      }),
      basicRow({ ...elsewhere, 단지코드: 'A3', 법정동주소: '' }),
    ]),
  );
  expect(world.logs.at(-1)).toMatchObject({
    msg: 'import finished',
    seconds: expect.any(Number),
    failed: [],
    imported: [
      { kind: 'K-apt area', read: 2, matched: 2, ambiguous: 0, skipped: 0 },
      { kind: 'K-apt basic', read: 3, matched: 1, ambiguous: 0, skipped: 1 },
    ],
  });
});

test('two listings that fit equally give a dash', async () => {
  const [file] = await importFiles(
    basic([basicRow(), basicRow({ 단지코드: 'A2', 시공사: '누리건설' })]),
  );
  expect(file).toMatchObject({ matched: 0, ambiguous: 2 });
  expect((await factsOf()).builder).toBeNull();
});

test('a renamed complex is matched again', async () => {
  const address = { 법정동주소: '서울특별시 마포구 도화동', 도로명주소: '' };
  await importFiles(basic([basicRow({ ...address, 단지명: '솔빛마을' })]));
  const before = filing({
    complexId: '11440-3',
    name: '시영',
    dongName: '도화동',
  });
  world.feed.add(before);
  await world.loadQuickly();
  expect((await factsOf('11440-3')).units).toBeNull();

  world.feed.remove(before);
  world.feed.add({ ...before, name: '솔빛마을' });
  await world.loadQuickly();
  expect((await factsOf('11440-3')).units).toBe(1360);
});

test('a complex that first trades later gets its facts from that load', async () => {
  const address = { 법정동주소: '서울특별시 마포구 공덕동 7', 도로명주소: '' };
  await importFiles(basic([basicRow({ ...address, 단지명: '가온힐스' })]));
  world.feed.add(
    filing({
      complexId: '11440-2',
      name: '가온',
      dongName: '공덕동',
      lot: '7',
    }),
  );
  await world.loadQuickly();
  expect((await factsOf('11440-2')).units).toBe(1360);
});
