import type { Day, LoadStatus, Report } from '@jipkkachi/core';

export type ReportNotice =
  'notLoaded' | 'loadFailed' | 'nothingFiled' | 'wasPartial';

const WHY_NO_REPORT = {
  pending: 'notLoaded',
  partial: 'loadFailed',
  complete: 'nothingFiled',
} as const;

/** A reply that was saved on an earlier day knows nothing of today. */
export const whyNoReportToday = (
  status: LoadStatus,
  today: Day,
): ReportNotice | null =>
  status.date === today ? WHY_NO_REPORT[status.state] : null;

export function reportNotices(report: Report, today: Day): ReportNotice[] {
  const standsInForToday = report.nextDate === null && report.date < today;
  const gap: ReportNotice = report.date === today ? 'loadFailed' : 'wasPartial';
  return [
    standsInForToday ? whyNoReportToday(report.today, today) : null,
    report.partial ? gap : null,
  ].filter(notice => notice !== null);
}
