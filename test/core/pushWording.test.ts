import {
  wordAlertPush,
  wordMorningPush,
  wordSummaryPush,
} from '@jipkkachi/core';
import { describe, expect, it } from 'vitest';

const alertOf = (kind, changes = {}) => ({
  kind,
  deal: {
    complexName: '한빛마을',
    priceManwon: 126_000,
    prevPeakManwon: 120_000,
    areaM2: 84.97,
    floor: 12,
    dealDate: '2026-07-30',
    filedOn: '2026-08-12',
    direct: false,
    historySince: '2019-03',
    historyComplete: true,
    ...changes,
  },
});

describe('an alert', () => {
  it('gives the price, complex, change, size and floor of a record', () => {
    expect(wordAlertPush(alertOf('record'), 'ko')).toEqual({
      title: '신고가 12억 6,000만 · 한빛마을',
      body: '전고점 대비 ▲ 6,000만 · 5.0%\n전용 84.97㎡ (25.7평) · 12층 · 7월 30일 계약',
    });
    expect(wordAlertPush(alertOf('record'), 'en')).toEqual({
      title: 'Record high 12억 6,000만 · 한빛마을',
      body: '▲ 6,000만 · 5.0% from the previous peak\nNet 84.97㎡ (25.7 pyeong) · 12F · Signed Jul 30',
    });
  });

  it('says that a cheap deal was a direct one', () => {
    const cheap = alertOf('newDeal', { priceManwon: 90_000, direct: true });
    expect(wordAlertPush(cheap, 'ko')).toEqual({
      title: '새 거래 9억 · 한빛마을',
      body: '전고점 대비 ▼ 3억 · 25.0%\n전용 84.97㎡ (25.7평) · 12층 · 직거래 · 7월 30일 계약',
    });
  });

  it("names a peak of another size, and adds its own size's", () => {
    const small = alertOf('newDeal', {
      priceManwon: 60_000,
      areaM2: 32.39,
      prevPeak: { areaM2: 58.01 },
      sameSizePeak: { priceManwon: 62_500 },
    });
    expect(wordAlertPush(small, 'ko').body).toContain(
      '58㎡ 전고점 대비 ▼ 6억 · 50.0%\n같은 면적 전고점 대비 ▼ 2,500만 · 4.0%',
    );
  });

  it('words a price equal to the peak', () => {
    const level = alertOf('newDeal', { priceManwon: 120_000 });
    expect(wordAlertPush(level, 'en').body).toMatch(/^Level with the previous/);
  });

  it('leaves out a missing peak and floor, and dates an old contract', () => {
    const bare = alertOf('newDeal', {
      prevPeakManwon: null,
      floor: null,
      dealDate: '2025-12-30',
    });
    expect(wordAlertPush(bare, 'ko').body).toBe(
      '전용 84.97㎡ (25.7평) · 2025년 12월 30일 계약',
    );
  });

  it('says how far back the history goes until the backfill is done', () => {
    const shallow = alertOf('record', { historyComplete: false });
    expect(wordAlertPush(shallow, 'ko').body).toContain('(2019-03 이후 기준)');
    expect(wordAlertPush(shallow, 'en').body).toContain('(data since 2019-03)');
    expect(wordSummaryPush(shallow, 2, 'en').body).toContain('since 2019-03');
  });
});

describe('a summary', () => {
  it('counts its alerts and names one', () => {
    expect(wordSummaryPush(alertOf('record'), 5, 'ko')).toEqual({
      title: '관심 단지 거래 5건 더',
      body: '신고가 12억 6,000만 · 한빛마을 외 4건\n알림함에서 모두 확인하세요',
    });
    expect(wordSummaryPush(alertOf('newDeal'), 1, 'en')).toEqual({
      title: '1 more deal in your favorites',
      body: 'New deal 12억 6,000만 · 한빛마을\nSee them all in your inbox',
    });
  });
});

describe('the morning push', () => {
  const news = {
    date: '2026-08-12',
    regionCode: '11440',
    dealCount: 1234,
    recordCount: 1,
    temperature: 64,
    temperatureInputs: { weekDeals: 5000, baselineWeeks: 4 },
    historySince: '2025-09',
    historyComplete: true,
  };

  it('gives the figures of the report', () => {
    expect(wordMorningPush(news, 'ko')).toEqual({
      title: '8월 12일 서울 마포구 아침 리포트',
      body: '새 거래 1,234건 · 신고가 1건\n시장 온도 64',
    });
  });

  it('owns up to a short history and a provisional temperature', () => {
    const early = {
      ...news,
      regionCode: '00000',
      historyComplete: false,
      temperatureInputs: { weekDeals: 5000, baselineWeeks: 0 },
    };
    expect(wordMorningPush(early, 'en')).toEqual({
      title: 'Morning report · Nationwide · Aug 12',
      body: '1,234 new deals · 1 record high (data since 2025-09)\nMarket temperature 64 (provisional)',
    });
  });
});
