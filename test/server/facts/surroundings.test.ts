import { writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import {
  shapefileParts,
  squareAround,
  writeCsv,
  writeWorkbook,
  writeZip,
} from '../../../dev/sample/factFiles.ts';
import { metresBetween } from '../../../server/src/services/facts/geometry.ts';
import { filing } from '../../support/world.ts';
import {
  factsWorld,
  HOME,
  HOME_PARCEL,
  northOfHome,
  seoulRow,
} from './support.ts';

const { world, pathTo, importFiles, factsOf, storedRows } = await factsWorld();

const home = () => writeCsv(pathTo('seoul.csv'), [seoulRow()]);
const zipOf = (name, records, encoding?) =>
  writeZip(pathTo(`${name}.zip`), shapefileParts(name, records, encoding));
const parcel = (A1, ...rings) => ({
  attributes: { A0: 1, A1, A3: '어느 동' },
  rings,
});
const zone = (HAKGUDO_NM, ...rings) => ({
  attributes: { HAKGUDO_NM, EDU_NM: '서울특별시서부교육지원청' },
  rings,
});

const stations = (...stops) =>
  writeWorkbook(
    pathTo('stations.xlsx'),
    stops.map(([역사명, 노선명, metres, 역사도로명주소 = '']) => {
      const { lat, lng } = northOfHome(metres);
      return {
        역번호: 1,
        역사명,
        노선명,
        역위도: lat,
        역경도: lng,
        역사도로명주소,
      };
    }),
  );

const schools = (...rows) =>
  writeCsv(
    pathTo('schools.csv'),
    rows.map(([학교명, metres, 운영상태 = '운영']) => {
      const { lat, lng } = northOfHome(metres);
      const [학교급구분] = /(초등|중|고등)학교/.exec(학교명);
      return { 학교명, 학교급구분, 운영상태, 위도: lat, 경도: lng };
    }),
  );

describe('parcels', () => {
  test('are projected from EPSG:5186, with or without a .prj', async () => {
    const square = [
      [-9, -9],
      [-9, 9],
      [9, 9],
      [9, -9],
      [-9, -9],
    ].map(([x, y]) => [198_000 + x, 552_000 + y]);
    const parts = shapefileParts('a', [parcel(HOME_PARCEL, square)]);
    await importFiles(writeZip(pathTo('a.zip'), parts));
    expect(
      metresBetween(await factsOf(), { lng: 126.9773617, lat: 37.5675357 }),
    ).toBe(0);

    delete parts['a.prj'];
    const [file] = await importFiles(writeZip(pathTo('a.zip'), parts));
    expect(file.changed).toBe(false);
  });

  test('give a point inside the largest part, clear of its hole', async () => {
    const rings = [
      squareAround(northOfHome(900), 5),
      squareAround(HOME, 100),
      squareAround(HOME, 60).reverse(),
    ];
    await importFiles(zipOf('parcels', [parcel(HOME_PARCEL, ...rings)]));
    const { lng, lat } = await factsOf();
    const fromCentre = Math.max(
      metresBetween(HOME, { ...HOME, lng }),
      metresBetween(HOME, { ...HOME, lat }),
    );
    expect(fromCentre).toBeGreaterThan(60);
    expect(fromCentre).toBeLessThan(100);
  });

  test('come from every shapefile of a zip, and add to their dong', async () => {
    const neighbour = parcel(
      '1144010100100010000',
      squareAround(northOfHome(500), 9),
    );
    const [file] = await importFiles(
      writeZip(pathTo('AL_D002.zip'), {
        ...shapefileParts('지적/AL_D002', [neighbour]),
        ...shapefileParts('지적/AL_D002(2)', [
          parcel(HOME_PARCEL, squareAround(HOME, 9)),
        ]),
      }),
    );
    expect(file).toMatchObject({ kind: 'parcels', read: 2, matched: 1 });
    await importFiles(zipOf('neighbour', [neighbour]));
    expect(metresBetween(await factsOf(), HOME)).toBe(0);
  });

  test('under a retired code locate a complex that trades later', async () => {
    const bongseon = { lng: 126.91, lat: 35.125 };
    const [file] = await importFiles(
      zipOf('old', [
        parcel('2915510100105200000', squareAround(bongseon, 9)),
        parcel('2826010100105200000', squareAround(HOME, 9)),
      ]),
    );
    expect(file.notes).toEqual({ 'district unknown or since split': 1 });
    world.feed.add(filing({ district: '12270', complexId: '29155-1' }));
    await world.loadQuickly({ districts: ['12270'] });
    expect(metresBetween(await factsOf('29155-1'), bongseon)).toBe(0);
  });
});

describe('stations', () => {
  const listed = async () =>
    (await factsOf()).pois.map(({ name, distanceM, lines }) => [
      name,
      distanceM,
      lines,
    ]);

  test('merge on name and nearness', async () => {
    await importFiles(
      home(),
      stations(
        ['공덕역', '경의중앙선', 420],
        ['공덕(한빛대)', '서울 도시철도 5호선', 300],
        ['신촌', '2호선', 900],
        ['신촌역', '경의중앙선', 1600],
      ),
    );
    expect(await listed()).toEqual([
      ['공덕역', 300, ['5호선', '경의중앙선']],
      ['신촌역', 900, ['2호선']],
      ['신촌역', 1600, ['경의중앙선']],
    ]);
  });

  test('are left out when too far to walk, or far from their own address', async () => {
    await importFiles(
      home(),
      stations(
        ['양원역', '경의중앙선', 100, '서울시 중랑구 송림길 147(망우동)'],
        ['대흥', '6호선', 500, '서울특별시 마포구 대흥로 85'],
        ['홍제', '3호선', 2100],
      ),
    );
    expect(await listed()).toEqual([['대흥역', 500, ['6호선']]]);
  });
});

describe('schools', () => {
  const listed = async () => (await factsOf()).pois.map(({ name }) => name);

  test('are the nearest two open ones of each level', async () => {
    await importFiles(
      home(),
      schools(
        ['가온고등학교', 100],
        ['닫은초등학교', 50, '폐교'],
        ['셋째초등학교', 700],
        ['둘째초등학교', 600],
        ['첫째초등학교', 500],
        ['먼중학교', 2500],
      ),
    );
    expect(await listed()).toEqual([
      '첫째초등학교',
      '둘째초등학교',
      '가온고등학교',
    ]);
  });

  test('that a later file leaves out are gone', async () => {
    await importFiles(home(), schools(['옛초등학교', 100]));
    await importFiles(schools(['새초등학교', 200]));
    expect(await listed()).toEqual(['새초등학교']);
  });
});

describe('the school district', () => {
  test('is the zone around the complex, whichever school is nearest', async () => {
    const name = '신양산초삽량초공동통학구역';
    await importFiles(
      home(),
      schools(
        ['양산초등학교', 100],
        ['삽량초등학교', 800],
        ['신양산초등학교', 2500],
      ),
      zipOf('초등', [
        zone(name, squareAround(HOME, 50)),
        zone('양산초통학구역', squareAround(northOfHome(150), 100)),
      ]),
      zipOf('중학', [zone('1학교군', squareAround(HOME, 3000))], 'UTF-8'),
    );
    const { schoolDistricts, pois } = await factsOf();
    expect(schoolDistricts).toEqual([
      { level: 'elementary', name },
      { level: 'middle', name: '서부 1학교군' },
    ]);
    expect(pois.map(poi => [poi.name, poi.schoolDistrict])).toEqual([
      ['양산초등학교', null],
      ['삽량초등학교', name],
      ['신양산초등학교', name],
    ]);
  });

  test('takes in every part of a zone, and none of its holes', async () => {
    await importFiles(
      home(),
      zipOf('초등', [
        zone(
          '둘레초통학구역',
          squareAround(HOME, 500),
          squareAround(HOME, 50).reverse(),
        ),
        zone(
          '똠방초통학구역',
          squareAround(northOfHome(900), 99),
          squareAround(HOME, 50),
        ),
      ]),
    );
    expect((await factsOf()).schoolDistricts).toEqual([
      { level: 'elementary', name: '똠방초통학구역' },
    ]);
  });

  test('ends at a slanting edge ten metres from the complex', async () => {
    const [southWest, northWest, northEast, southEast] = squareAround(
      northOfHome(15),
      40,
    );
    await importFiles(
      home(),
      zipOf('초등', [
        zone('건너초통학구역', [southWest, northWest, northEast, southWest]),
        zone('우리초통학구역', [southWest, northEast, southEast, southWest]),
      ]),
    );
    expect((await factsOf()).schoolDistricts).toEqual([
      { level: 'elementary', name: '우리초통학구역' },
    ]);
  });

  test('can come from an unzipped shapefile', async () => {
    const parts = shapefileParts('loose', [
      zone('서초중학구', squareAround(HOME, 50)),
    ]);
    for (const [name, bytes] of Object.entries(parts))
      await writeFile(pathTo(name), bytes);
    const files = await importFiles(...Object.keys(parts).map(pathTo), home());
    expect(files.map(({ kind, matched }) => [kind, matched])).toEqual([
      ['school zones', 1],
      ['Seoul complexes', 1],
    ]);
    expect((await factsOf()).schoolDistricts).toEqual([
      { level: 'middle', name: '서초중학구' },
    ]);
  });
});

test('importing places and shapes again changes nothing', async () => {
  const files = [
    stations(['대흥', '6호선', 500], ['대흥', '6호선', 500]),
    schools(['가온중학교', 100]),
    zipOf('parcels', [parcel(HOME_PARCEL, squareAround(HOME, 9))]),
    zipOf('zones', [zone('1학교군', squareAround(HOME, 50))]),
  ];
  const imported = await importFiles(...files);
  expect(imported.map(({ matched }) => matched)).toEqual([2, 1, 1, 1]);
  const before = await storedRows();
  await importFiles(...files);
  expect(await storedRows()).toEqual(before);
});
