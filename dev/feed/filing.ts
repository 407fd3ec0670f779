import { formatCount, type Day } from '@jipkkachi/core';

/** One row that the stand-in feed serves. */
export interface Filing {
  readonly district: string;
  readonly complexId: string;
  readonly name: string;
  readonly dongName: string;
  readonly lot: string;
  readonly roadName?: string;
  readonly roadNumber?: number;
  readonly yearBuilt: number;
  readonly dealDate: Day;
  readonly priceManwon: number;
  readonly areaM2: number;
  readonly floor: number | null;
  readonly direct?: boolean;
  readonly cancelled?: boolean;
  /** Tags to serve as given, in place of the derived ones. */
  readonly tags?: Record<string, string>;
}

const padded = (value: number | string, width: number): string =>
  String(value).padStart(width, '0');

const escapeXml = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** All 32 tags, spelled as the Ministry spells them; a blank is one space. */
export function itemXml(filing: Filing): string {
  const [dealYear, dealMonth, dealDay] = filing.dealDate.split('-').map(Number);
  const [mainLot = '0', subLot = '0'] = filing.lot.split('-');
  const tags = {
    aptDong: '',
    aptNm: filing.name,
    aptSeq: filing.complexId,
    bonbun: padded(mainLot, 4),
    bubun: padded(subLot, 4),
    buildYear: filing.yearBuilt,
    buyerGbn: '개인',
    cdealDay: filing.cancelled
      ? filing.dealDate.slice(2).replaceAll('-', '.')
      : '',
    cdealType: filing.cancelled ? 'O' : '',
    dealAmount: formatCount(filing.priceManwon),
    dealDay,
    dealMonth,
    dealYear,
    dealingGbn: filing.direct ? '직거래' : '중개거래',
    estateAgentSggNm: '',
    excluUseAr: filing.areaM2,
    floor: filing.floor ?? '',
    jibun: filing.lot,
    landCd: 1,
    landLeaseholdGbn: 'N',
    rgstDate: '',
    roadNm: filing.roadName ?? '',
    roadNmBonbun: padded(filing.roadNumber ?? 0, 5),
    roadNmBubun: '00000',
    roadNmCd: '4100001',
    roadNmSeq: '01',
    roadNmSggCd: filing.district,
    roadNmbCd: 0,
    sggCd: filing.district,
    slerGbn: '개인',
    umdCd: '10100',
    umdNm: filing.dongName,
    ...filing.tags,
  };
  const fields = Object.entries(tags).map(
    ([tag, value]) => `<${tag}>${escapeXml(String(value)) || ' '}</${tag}>`,
  );
  return `<item>${fields.join('')}</item>`;
}
