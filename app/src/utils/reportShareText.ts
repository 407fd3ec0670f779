import {
  type Deal,
  type EvidencedDeal,
  formatChangePercent,
  formatPrice,
  isDistrictCode,
  NATIONWIDE,
  peakChange,
  type RegionNames,
  type Report,
  sizeOf,
  temperatureLabel,
} from '@jipkkachi/core';
import type { TFunction } from 'i18next';
import { type Format, joinFacts } from '../i18n/format';

/** Keeps the text to one chat message. */
const LENGTH_LIMIT = 1000;
const MOST_CORRECTIONS = 2;
const LONGEST_NAME = 30;

interface Wording {
  t: TFunction;
  format: Format;
  names: RegionNames;
}

type Line = string | null | false;

const lines = (...parts: Line[]) => parts.filter(Boolean).join('\n');

function complexWithPlace(deal: Deal, report: Report, names: RegionNames) {
  const letters = [...deal.complexName];
  const name =
    letters.length > LONGEST_NAME
      ? `${letters.slice(0, LONGEST_NAME).join('')}…`
      : deal.complexName;
  if (isDistrictCode(report.regionCode)) return `${name} (${deal.dongName})`;
  const nameOf = report.regionCode === NATIONWIDE ? names.fullName : names.name;
  return `${name} (${nameOf(deal.regionCode)})`;
}

function summary(report: Report, { t, format, names }: Wording) {
  const { temperature, provisional, date } = report;
  return lines(
    t('report.share.heading', { region: names.fullName(report.regionCode) }),
    `${format.date(date)} (${format.weekday(date)})`,
    joinFacts(
      `${t('report.temperature.title')} ${temperature}`,
      t(`report.temperature.${temperatureLabel(temperature)}`),
      provisional && t('report.temperature.provisional'),
    ),
    joinFacts(
      `${t('report.newDeals')} ${t('report.figure', { count: report.dealCount })}`,
      `${t('report.recordHighs')} ${t('report.figure', { count: report.recordCount })}`,
    ),
    report.partial && `※ ${t('report.notices.wasPartial.title')}`,
  );
}

function recordFacts(deal: EvidencedDeal, { t, format }: Wording) {
  const { priceManwon, prevPeak } = deal;
  const gain = prevPeak && peakChange(priceManwon, prevPeak.priceManwon);
  return joinFacts(
    formatPrice(priceManwon) + (gain ? ` ${formatChangePercent(gain)}` : ''),
    format.area(deal.areaM2),
    deal.direct && t('common.tags.direct'),
    prevPeak &&
      sizeOf(prevPeak.areaM2) !== sizeOf(deal.areaM2) &&
      t('report.share.otherSize', { area: sizeOf(prevPeak.areaM2) }),
  );
}

function corrections(report: Report, { t, names }: Wording) {
  const listed = report.corrections.slice(0, MOST_CORRECTIONS);
  const rest = report.correctionCount - listed.length;
  return lines(
    listed.length > 0 && `■ ${t('report.corrections.title')}`,
    ...listed.map(deal =>
      joinFacts(
        `- ${complexWithPlace(deal, report, names)} ${formatPrice(deal.priceManwon)}`,
        t(`common.tags.${deal.unlisted ? 'unlisted' : 'cancelled'}`),
      ),
    ),
    rest > 0 && t('report.corrections.more', { count: rest }),
  );
}

const source = ({ historySince, topRecords }: Report, { t, format }: Wording) =>
  lines(
    topRecords.length > 0 &&
      historySince &&
      t('report.share.history', { month: format.month(historySince) }),
    t('report.source'),
  );

/** The report as a chat message. The cheapest records give way to fit. */
export function reportShareText(report: Report, wording: Wording): string {
  const records = report.topRecords.map((deal, index) =>
    lines(
      `${index + 1}. ${complexWithPlace(deal, report, wording.names)}`,
      recordFacts(deal, wording),
    ),
  );

  const compose = () =>
    [
      summary(report, wording),
      records.length > 0 &&
        lines(`■ ${wording.t('report.records.title')}`, ...records),
      corrections(report, wording),
      source(report, wording),
    ]
      .filter(Boolean)
      .join('\n\n');

  while (records.length > 0 && compose().length >= LENGTH_LIMIT) records.pop();
  return compose();
}
