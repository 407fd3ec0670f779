import { searchResultSchema } from '@jipkkachi/core';
import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  BUNDANG,
  filing,
  GANGNAM,
  MAPO,
  startWorld,
  testWorld,
} from '../../support/world.ts';

const SONGPA = '11710';
const COMPLEXES = {
  jamsil5: [SONGPA, '잠실동', '주공아파트 5단지'],
  jamsil15: [SONGPA, '잠실동', '주공15단지'],
  gaepo5: [GANGNAM, '개포동', '개포주공5(고층)'],
  helio: [SONGPA, '가락동', '헬리오시티'],
  ricenz: [SONGPA, '잠실동', '리센츠'],
  bukhansan: [MAPO, '공덕동', '에스케이북한산시티'],
  skView: [BUNDANG, '야탑동', 'SK-VIEW'],
  iPark: [GANGNAM, '역삼동', "역삼I'PARK"],
  rivenew1: [MAPO, '상수동', '래미안밤섬리베뉴Ⅰ'],
  rivenew2: [MAPO, '상수동', '래미안밤섬리베뉴Ⅱ'],
  prugio: [MAPO, '아현동', '마포래미안푸르지오'],
  newHyundai: [GANGNAM, '압구정동', '신현대'],
  hyundai6: [GANGNAM, '압구정동', '현대6차(78~81동)'],
  mapoHyundai: [MAPO, '도화동', '현대'],
  bundangHyundai: [BUNDANG, '서현동', '현대아파트'],
  percent: [MAPO, '망원동', '100%_하우스'],
};

let world;
const ask = (text, server = world) =>
  server.call('GET', `/complexes?${new URLSearchParams({ q: text })}`);
const find = async (text, server = world) =>
  searchResultSchema
    .parse((await ask(text, server)).body)
    .complexes.map(({ id }) => id);

beforeAll(async () => {
  world = await startWorld({ districts: [MAPO, GANGNAM, SONGPA, BUNDANG] });
  for (const [complexId, [district, dongName, name]] of Object.entries(
    COMPLEXES,
  )) {
    world.feed.add(filing({ complexId, district, dongName, name }));
  }
  for (let number = 1; number <= 51; number++) {
    world.feed.add(filing({ complexId: `v${number}`, name: `별빛${number}` }));
  }
  await world.loadQuickly();
});
afterAll(() => world.stop());

test.each([
  ['잠실주공5단지', ['jamsil5']],
  ['잠실동 주공 5단지 아파트', ['jamsil5']],
  ['주공5단지잠실', ['jamsil5']],
  ['서울시 송파구 잠실 5단지', ['jamsil5']],
  ['주공5단지', ['jamsil5', 'gaepo5']],
  ['헬리오 시티아파트', ['helio']],
  ['헬리오시티'.normalize('NFD'), ['helio']],
  ['ㅎㄹㅇㅅㅌ', ['helio']],
  ['헬리오ㅅㅌ', ['helio']],
  ['ㄽㅊ', ['ricenz']],
  ['SK북한산시티', ['bukhansan']],
  ['ｓｋ 북한산', ['bukhansan']],
  ['에스케이뷰', ['skView']],
  ['sk vi', ['skView']],
  ['역삼아이파크', ['iPark']],
  ['리베뉴2', ['rivenew2']],
  ['리베뉴２차', ['rivenew2']],
  ['리베뉴 II', ['rivenew2']],
  ['리베뉴I', ['rivenew1']],
  ['푸르지오 레미안', ['prugio']],
  ['마래푸', ['prugio']],
  ['현대', ['mapoHyundai', 'bundangHyundai', 'hyundai6', 'newHyundai']],
  ['압구정현대', ['hyundai6', 'newHyundai']],
  ['현대 분당', ['bundangHyundai']],
  ['mapo 현대', ['mapoHyundai']],
  ['잠실동', ['ricenz', 'jamsil5', 'jamsil15']],
  ['잠실 현대', []],
  ['%_', ['percent']],
  ['현%', []],
  ['현_', []],
  ['.*', []],
  ['--', []],
  ['\0\0', []],
])('"%s" finds %j', async (text, ids) => {
  expect(await find(text)).toEqual(ids);
});

test.each([
  ['헬', '리오시티아파트', 'helio'],
  ['잠실', '주공', 'jamsil5'],
  ['잠실주공5', '단지', 'jamsil5'],
])(
  'after %s, every keystroke of %s still finds it',
  async (start, rest, id) => {
    const keys = [...disassemble(rest)];
    for (let count = 1; count <= keys.length; count++) {
      const text = start + assemble(keys.slice(0, count));
      expect(await find(text), text).toContain(id);
    }
  },
);

test('a result has the address and year that tell namesakes apart', async () => {
  expect((await ask('도화동 현대')).body).toEqual({
    complexes: [
      {
        id: 'mapoHyundai',
        name: '현대',
        regionCode: MAPO,
        dongName: '도화동',
        lot: '520',
        yearBuilt: 2004,
      },
    ],
    hasMore: false,
  });
});

test('says when there are more than fifty matches', async () => {
  const { body } = await ask('별빛');
  expect(body.complexes).toHaveLength(50);
  expect(body.hasMore).toBe(true);
});

test.each(['', '현', ' 현 ', '현'.repeat(61)])(
  '"%s" is refused',
  async text => {
    expect((await ask(text)).status).toBe(400);
  },
);

test('no text makes it fail', async () => {
  const letter = fc.oneof(
    fc.constantFrom(...'ㄱㄳㅏㅘㅥ닭왜앞단5 \\[(?*\0ᄒᆞᆫⅣ㈜😀'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: letter, minLength: 2 }), async text => {
      expect([200, 400]).toContain((await ask(text)).status);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('follows a load that adds one complex and renames another', async () => {
  const server = await testWorld({ districts: [MAPO] });
  const before = filing({ complexId: 'old', name: '한빛타운' });
  server.feed.add(before);
  await server.loadQuickly();
  expect(await find('한빛', server)).toEqual(['old']);

  server.feed.remove(before);
  server.feed.add(
    { ...before, name: '은하수' },
    filing({ complexId: 'new', name: '한빛마을' }),
  );
  await server.load();
  expect(await find('한빛', server)).toEqual(['new']);
  expect(await find('은하수', server)).toEqual(['old']);
});
