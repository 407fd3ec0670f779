import { DISTRICT_CODES, regionNames } from '@jipkkachi/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormat } from '../../app/src/i18n/format.ts';
import { startI18n } from '../../app/src/i18n/index.ts';
import { reportShareText } from '../../app/src/utils/reportShareText.ts';

const today = '2026-08-12';

const deal = (changes = {}) => ({
  complexName: '마포한빛타운',
  regionCode: '11440',
  dongName: '염리동',
  priceManwon: 126_000,
  areaM2: 84.97,
  prevPeak: { priceManwon: 120_000, areaM2: 84.6 },
  ...changes,
});

function share(changes = {}, language = 'ko') {
  const report = {
    date: today,
    regionCode: '11000',
    dealCount: 1226,
    recordCount: 24,
    temperature: 72,
    topRecords: [deal()],
    corrections: [],
    correctionCount: 0,
    historySince: '2019-03',
    ...changes,
  };
  return reportShareText(report, {
    t: startI18n(language).t,
    format: createFormat(language, today),
    names: regionNames(language),
  });
}

test('reads as a chat message, with every caveat of the report', () => {
  const text = share({
    provisional: true,
    partial: true,
    topRecords: [
      deal(),
      deal({
        complexName: '상암하늘공원',
        priceManwon: 100_000,
        areaM2: 59.9,
        direct: true,
        prevPeak: { priceManwon: 80_000, areaM2: 39.6 },
      }),
    ],
    corrections: [deal(), deal({ unlisted: true }), deal()],
    correctionCount: 5,
  });
  expect(text).toBe(`[집까치] 서울특별시 아파트 실거래 리포트
2026.8.12 (수)
시장 온도 72 · 따뜻함 · 잠정
새 거래 1,226건 · 신고가 24건
※ 일부가 빠진 리포트예요

■ 신고가 순위
1. 마포한빛타운 (마포구)
12억 6,000만 ▲ 5.0% · 전용 84.97㎡ (25.7평)
2. 상암하늘공원 (마포구)
10억 ▲ 25.0% · 전용 59.9㎡ (18.1평) · 직거래 · 이전 최고는 39㎡

■ 신고가 정정
- 마포한빛타운 (마포구) 12억 6,000만 · 거래 취소
- 마포한빛타운 (마포구) 12억 6,000만 · 공개 목록에서 빠짐
외 3건

신고가는 2019년 3월 이후 최고가 기준
출처: 국토교통부 실거래가 공개 자료`);
});

test('names the place as closely as the region leaves open', () => {
  expect(share({ regionCode: '00000' })).toContain('(서울 마포구)');
  expect(share({ regionCode: '11440' })).toContain('(염리동)');
});

test('leaves out empty sections', () => {
  expect(share({ topRecords: [], recordCount: 0 }, 'en'))
    .toBe(`[Jipkkachi] Apartment sales: Seoul
Aug 12, 2026 (Wed)
Market temperature 72 · Warm
New deals 1,226 · Record highs 0

Source: Ministry of Land, Infrastructure and Transport`);
});

test('stays under 1,000 characters and keeps every section', () => {
  const longDeal = fc
    .record({
      complexName: fc.integer({ min: 1, max: 300 }).map(n => '힐'.repeat(n)),
      regionCode: fc.constantFrom(...DISTRICT_CODES),
      priceManwon: fc.integer({ min: 120_001, max: 9_999_999 }),
      areaM2: fc.constantFrom(84.97, 244.7812),
      direct: fc.boolean(),
      unlisted: fc.boolean(),
    })
    .map(deal);
  fc.assert(
    fc.property(
      fc.array(longDeal, { minLength: 10, maxLength: 10 }),
      fc.constantFrom('ko', 'en'),
      (deals, language) => {
        const report = {
          regionCode: '00000',
          provisional: true,
          partial: true,
          topRecords: deals,
          corrections: deals,
          correctionCount: 1234,
        };
        const text = share(report, language);
        expect(text.length).toBeLessThan(1000);
        expect(text).toMatch(/\n1\. 힐.*\n- 힐.*1,232.*2019.*(출처|Source):/s);
      },
    ),
    { seed: 2026, numRuns: 60 },
  );
});
