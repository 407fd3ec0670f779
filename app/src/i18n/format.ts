import {
  type Day,
  formatArea,
  formatDay,
  formatFloor,
  kstDay,
  kstTime,
  type Language,
  type Month,
  type Peak,
  weekdayOf,
} from '@jipkkachi/core';

const TEMPLATES = {
  ko: {
    date: 'YYYY.M.D',
    shortDate: 'M.D',
    day: 'M월 D일',
    dayWithYear: 'YYYY년 M월 D일',
    month: 'YYYY년 M월',
    monthName: 'M월',
  },
  en: {
    date: 'MMM D, YYYY',
    shortDate: 'MMM D',
    day: 'MMM D',
    dayWithYear: 'MMM D, YYYY',
    month: 'YYYY-MM',
    monthName: 'MMM',
  },
};

const KOREAN_WEEKDAYS = '일월화수목금토';

export interface Format {
  /** "전용 84.97㎡ (25.7평)" */
  area(areaM2: number): string;
  floor(floor: number | null): string | null;
  /** "전용 84.97㎡ (25.7평) · 12층" */
  flat(flat: Pick<Peak, 'areaM2' | 'floor'>): string;
  /** "2026.7.28" */
  date(day: Day): string;
  /** "7.28", with the year unless it is this one. */
  shortDate(day: Day): string;
  /** "8월 12일", with the year unless it is this one. */
  day(day: Day): string;
  /** "수" */
  weekday(day: Day): string;
  /** "8월 12일 (수)" */
  dayWithWeekday(day: Day): string;
  /** "2019년 3월" */
  month(month: Month): string;
  /** "8월" */
  monthName(day: Day): string;
  /** "8월 12일 07:05" */
  moment(instant: Date | string): string;
}

/** Joins the parts that are there with a middle dot. */
export const joinFacts = (
  ...parts: (string | null | undefined | false)[]
): string => parts.filter(Boolean).join(' · ');

export function createFormat(language: Language, today: Day): Format {
  const templates = TEMPLATES[language];
  const korean = language === 'ko';
  const isThisYear = (day: Day) => day.slice(0, 4) === today.slice(0, 4);

  const format: Format = {
    area: areaM2 => formatArea(areaM2, language),
    floor: floor => (floor === null ? null : formatFloor(floor, language)),
    flat: flat => joinFacts(format.area(flat.areaM2), format.floor(flat.floor)),
    date: day => formatDay(day, templates.date),
    shortDate: day =>
      formatDay(day, isThisYear(day) ? templates.shortDate : templates.date),
    day: day =>
      formatDay(day, isThisYear(day) ? templates.day : templates.dayWithYear),
    weekday: day =>
      korean ? KOREAN_WEEKDAYS.charAt(weekdayOf(day)) : formatDay(day, 'ddd'),
    dayWithWeekday: day =>
      korean
        ? `${format.day(day)} (${format.weekday(day)})`
        : `${format.weekday(day)}, ${format.day(day)}`,
    month: month => formatDay(month, templates.month),
    monthName: day => formatDay(day, templates.monthName),
    moment: instant => `${format.day(kstDay(instant))} ${kstTime(instant)}`,
  };
  return format;
}
