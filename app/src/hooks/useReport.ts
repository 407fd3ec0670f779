import type { Day, NoReport, Report } from '@jipkkachi/core';
import { useResource, type Resource } from './useResource';

/** The region's latest report on or before `date`, or why there is none. */
export const useReport = (
  regionCode: string,
  date?: Day,
): Resource<Report | NoReport> =>
  useResource({ name: 'report', arg: { region: regionCode, date } });
