import { complexIdSchema, type Day, type Month } from '@jipkkachi/core';
import type { Fields } from './parsePage.ts';

/** One row of the feed. */
export interface Sale {
  complexId: string;
  dealDate: Day;
  priceManwon: number;
  areaM2: number;
  floor: number | null;
  cancelled: boolean;
  direct: boolean;
  name: string;
  dongName: string;
  lot: string | null;
  parcelNumber: string | null;
  roadAddress: string | null;
  yearBuilt: number | null;
}

export interface UnreadableRow {
  badField: string;
}

const AMOUNT = /^(\d{1,9}|\d{1,3}(,\d{3}){1,2})$/;
const AREA = /^\d{1,4}(\.\d{1,10})?$/;
const FLOOR = /^(-?\d{1,3})?$/;
const MAX_TEXT_LENGTH = 100;

const bounded = (text = ''): string => text.slice(0, MAX_TEXT_LENGTH);

function dealDateOf(item: Fields, month: Month): Day | undefined {
  const { dealYear, dealMonth = '', dealDay = '' } = item;
  if (`${dealYear}-${dealMonth.padStart(2, '0')}` !== month) return undefined;
  const date = `${month}-${dealDay.padStart(2, '0')}`;
  return /^\d\d?$/.test(dealDay) &&
    new Date(date).getUTCDate() === Number(dealDay)
    ? date
    : undefined;
}

function parcelNumberOf(item: Fields): string | null {
  const { sggCd, umdCd, landCd, bonbun, bubun } = item;
  const number = `${sggCd}${umdCd}${landCd === '2' ? 2 : 1}${bonbun}${bubun}`;
  return /^\d{19}$/.test(number) && Number(bonbun) > 0 ? number : null;
}

function roadAddressOf(item: Fields): string | null {
  const main = Number(item.roadNmBonbun);
  const sub = Number(item.roadNmBubun);
  if (!item.roadNm || !main) return null;
  return `${bounded(item.roadNm)} ${main}${sub ? `-${sub}` : ''}`;
}

export function readSale(item: Fields, month: Month): Sale | UnreadableRow {
  const { dealAmount = '', excluUseAr = '', floor = '', cdealType = '' } = item;
  const complexId = complexIdSchema.safeParse(item.aptSeq).data;
  const dealDate = dealDateOf(item, month);
  const priceManwon = Number(dealAmount.replaceAll(',', ''));
  const areaM2 = Number(excluUseAr);

  if (!complexId) return { badField: 'aptSeq' };
  if (!dealDate) return { badField: 'dealYear/dealMonth/dealDay' };
  if (!AMOUNT.test(dealAmount) || !priceManwon) {
    return { badField: 'dealAmount' };
  }
  if (!AREA.test(excluUseAr) || !areaM2) return { badField: 'excluUseAr' };
  if (!FLOOR.test(floor)) return { badField: 'floor' };
  if (!/^O?$/i.test(cdealType)) return { badField: 'cdealType' };

  return {
    complexId,
    dealDate,
    priceManwon,
    areaM2,
    floor: floor ? Number(floor) : null,
    cancelled: cdealType !== '',
    direct: item.dealingGbn === '직거래',
    // The feed itself calls a nameless building by its lot.
    name: bounded(item.aptNm || `(${item.jibun || complexId})`),
    dongName: bounded(item.umdNm),
    lot: bounded(item.jibun) || null,
    parcelNumber: parcelNumberOf(item),
    roadAddress: roadAddressOf(item),
    yearBuilt: /^(19|20)\d\d$/.test(item.buildYear ?? '')
      ? Number(item.buildYear)
      : null,
  };
}
