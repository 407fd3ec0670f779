import type { Day, NoReport, Report } from '@jipkkachi/core';
import { useCallback, useState } from 'react';
import { useReport } from './useReport';
import type { Resource } from './useResource';
import { useToday } from './useToday';

export interface ReportPages extends Resource<unknown> {
  regionCode: string;
  report: Report | undefined;
  noReport: NoReport | undefined;
  /** Set while the user has stepped back from the latest report. */
  pastDate: Day | undefined;
  /** The latest report's day, as it was when the user stepped back. */
  latestDate: Day | undefined;
  stepTo(date: Day): void;
  showLatest(): void;
}

interface Step {
  regionCode: string;
  madeOn: Day;
  date: Day | undefined;
  latestDate?: Day;
}

/** A region's reports, one day at a time, from `firstDate` or the latest. */
export function useReportPages(
  regionCode: string,
  firstDate?: Day,
): ReportPages {
  const today = useToday();
  const [step, setStep] = useState<Step>({
    regionCode,
    madeOn: today,
    date: firstDate,
  });
  // Another region, or another morning, starts from its latest report.
  if (step.regionCode !== regionCode || step.madeOn !== today) {
    setStep({ regionCode, madeOn: today, date: undefined });
  }

  const resource = useReport(regionCode, step.date);
  const { data } = resource;
  const report = data && 'date' in data ? data : undefined;
  const latestDate = report?.nextDate === null ? report.date : step.latestDate;

  const showLatest = useCallback(
    () => setStep(last => ({ ...last, date: undefined })),
    [],
  );

  return {
    ...resource,
    regionCode,
    report,
    noReport: data && !('date' in data) ? data : undefined,
    pastDate: step.date,
    latestDate,
    showLatest,
    stepTo: date =>
      setStep({
        ...step,
        latestDate,
        date: date === latestDate ? undefined : date,
      }),
  };
}
