import { formatArea, formatFloor, sizeOf } from './areas.ts';
import type { Alert, PushMessage } from './contracts/alerts.ts';
import type { HistoryDepth, Language } from './contracts/common.ts';
import type { EvidencedDeal } from './contracts/deals.ts';
import type { Report } from './contracts/reports.ts';
import { formatDay } from './kst.ts';
import {
  formatChange,
  formatCount,
  formatPrice,
  peakChange,
} from './prices.ts';
import { regionNames } from './regions.ts';
import { isProvisional } from './temperature.ts';

export interface PushedAlert {
  kind: Alert['kind'];
  deal: EvidencedDeal;
}

export type MorningNews = HistoryDepth &
  Pick<
    Report,
    | 'date'
    | 'regionCode'
    | 'dealCount'
    | 'recordCount'
    | 'temperature'
    | 'temperatureInputs'
  >;

type PushText = Pick<PushMessage, 'title' | 'body'>;

const counted = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

const ko = {
  regions: regionNames('ko'),
  dayFormat: 'M월 D일',
  dayAndYearFormat: 'YYYY년 M월 D일',
  record: '신고가',
  newDeal: '새 거래',
  direct: '직거래',
  peak: '전고점',
  peakOfSize: (size: number) => `${size}㎡ 전고점`,
  peakOfOwnSize: '같은 면적 전고점',
  fromPeak: (peak: string, change: string) => `${peak} 대비 ${change}`,
  atPeak: (peak: string) => `${peak}과 같은 가격`,
  since: (month: string) => `${month} 이후 기준`,
  signed: (day: string) => `${day} 계약`,
  moreDeals: (count: number) => `관심 단지 거래 ${formatCount(count)}건 더`,
  andOthers: (count: number) => ` 외 ${formatCount(count)}건`,
  seeInbox: '알림함에서 모두 확인하세요',
  report: (region: string, day: string) => `${day} ${region} 아침 리포트`,
  deals: (count: number) => `새 거래 ${formatCount(count)}건`,
  records: (count: number) => `신고가 ${formatCount(count)}건`,
  temperature: '시장 온도',
  provisional: '잠정',
};

const en: typeof ko = {
  regions: regionNames('en'),
  dayFormat: 'MMM D',
  dayAndYearFormat: 'MMM D, YYYY',
  record: 'Record high',
  newDeal: 'New deal',
  direct: 'Direct deal',
  peak: 'the previous peak',
  peakOfSize: size => `the previous peak, a ${size}㎡ flat`,
  peakOfOwnSize: "this size's peak",
  fromPeak: (peak, change) => `${change} from ${peak}`,
  atPeak: peak => `Level with ${peak}`,
  since: month => `data since ${month}`,
  signed: day => `Signed ${day}`,
  moreDeals: count => `${counted(count, 'more deal')} in your favorites`,
  andOthers: count => ` and ${counted(count, 'other')}`,
  seeInbox: 'See them all in your inbox',
  report: (region, day) => `Morning report · ${region} · ${day}`,
  deals: count => counted(count, 'new deal'),
  records: count => counted(count, 'record high'),
  temperature: 'Market temperature',
  provisional: 'provisional',
};

const WORDS = { ko, en };

/** Longer than any real name, and keeps a push far below the size limit. */
const MAX_NAME_LENGTH = 50;

const shortened = (name: string): string => {
  const letters = [...name];
  return letters.length > MAX_NAME_LENGTH
    ? `${letters.slice(0, MAX_NAME_LENGTH).join('')}…`
    : name;
};

const joined = (separator: string, ...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(separator);

/** A peak is only the highest that the backfill has reached so far. */
const depthNote = (
  { historyComplete, historySince }: HistoryDepth,
  language: Language,
): string =>
  historyComplete || !historySince
    ? ''
    : ` (${WORDS[language].since(historySince)})`;

/** The price comes before the name, which a lock screen may cut short. */
const headline = ({ kind, deal }: PushedAlert, language: Language): string =>
  `${WORDS[language][kind]} ${formatPrice(deal.priceManwon)} · ${shortened(deal.complexName)}`;

/** A small flat far below a larger one's peak must not read as a crash. */
function peakLines(deal: EvidencedDeal, language: Language): string[] {
  const { priceManwon, prevPeakManwon, prevPeak, sameSizePeak } = deal;
  if (prevPeakManwon === null) return [];
  const words = WORDS[language];
  function against(peak: string, peakManwon: number): string {
    const change = peakChange(priceManwon, peakManwon);
    return change.direction === 'flat'
      ? words.atPeak(peak)
      : words.fromPeak(peak, formatChange(change));
  }
  const peakSize = sizeOf((prevPeak ?? deal).areaM2);
  const peak =
    peakSize === sizeOf(deal.areaM2) ? words.peak : words.peakOfSize(peakSize);
  return [
    against(peak, prevPeakManwon) + depthNote(deal, language),
    sameSizePeak ? against(words.peakOfOwnSize, sameSizePeak.priceManwon) : '',
  ];
}

export function wordAlertPush(
  alert: PushedAlert,
  language: Language,
): PushText {
  const { deal } = alert;
  const words = WORDS[language];
  const filedThatYear = deal.filedOn?.slice(0, 4) === deal.dealDate.slice(0, 4);
  const dayFormat = filedThatYear ? words.dayFormat : words.dayAndYearFormat;
  const particulars = joined(
    ' · ',
    formatArea(deal.areaM2, language),
    deal.floor !== null && formatFloor(deal.floor, language),
    deal.direct && words.direct,
    words.signed(formatDay(deal.dealDate, dayFormat)),
  );
  return {
    title: headline(alert, language),
    body: joined('\n', ...peakLines(deal, language), particulars),
  };
}

/** Stands for `count` alerts, and names one of them. */
export function wordSummaryPush(
  lead: PushedAlert,
  count: number,
  language: Language,
): PushText {
  const words = WORDS[language];
  const example = joined(
    '',
    headline(lead, language),
    count > 1 && words.andOthers(count - 1),
    lead.kind === 'record' && depthNote(lead.deal, language),
  );
  return {
    title: words.moreDeals(count),
    body: `${example}\n${words.seeInbox}`,
  };
}

export function wordMorningPush(
  news: MorningNews,
  language: Language,
): PushText {
  const words = WORDS[language];
  const counts = joined(
    ' · ',
    words.deals(news.dealCount),
    news.recordCount > 0 &&
      words.records(news.recordCount) + depthNote(news, language),
  );
  const temperature = joined(
    ' ',
    `${words.temperature} ${news.temperature}`,
    isProvisional(news.temperatureInputs) && `(${words.provisional})`,
  );
  return {
    title: words.report(
      words.regions.fullName(news.regionCode),
      formatDay(news.date, words.dayFormat),
    ),
    body: `${counts}\n${temperature}`,
  };
}
