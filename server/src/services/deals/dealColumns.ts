import { isDistrictCode, NATIONWIDE } from '@jipkkachi/core';

/** The tables that the column lists below read from. */
export const DEAL_TABLES = 'deals d join complexes c on c.id = d.complex_id';

/** A row of these is a `Deal`. */
export const DEAL_COLUMNS = `
  d.id::text as "id", d.complex_id as "complexId", c.name as "complexName",
  d.region_code as "regionCode", c.dong_name as "dongName",
  d.deal_date as "dealDate", d.price_manwon as "priceManwon",
  d.area_m2 as "areaM2", d.size_band as "sizeBand", d.floor,
  d.filed_on as "filedOn", d.cancelled,
  d.cancelled and d.live_rows > 0 as "unlisted", d.direct,
  d.live_rows as "liveRows", d.is_record as "isRecord",
  d.prev_peak_manwon as "prevPeakManwon"`;

/** The `Peak` among the deals `e` filed before `d`: the first to reach it. */
const earlierPeak = (condition: string): string => `(
  select json_build_object('priceManwon', price_manwon, 'dealDate', deal_date,
                           'floor', floor, 'areaM2', area_m2)
  from (
    select e.price_manwon, e.deal_date, e.floor, e.area_m2 from deals e
    where e.complex_id = d.complex_id and e.size_band = d.size_band
      and not e.cancelled
      and (e.filed_on, e.deal_date) < (d.filed_on, d.deal_date) and ${condition}
    order by e.price_manwon desc, e.filed_on, e.deal_date, e.area_m2, e.floor
    limit 1) peak)`;

// "offset 0" keeps the planner from running the look-up once per use.
export const EVIDENCED_DEAL_TABLES = `${DEAL_TABLES}
  left join district_histories h on h.region_code = d.region_code
  cross join lateral (
    select ${earlierPeak('e.price_manwon = d.prev_peak_manwon')} as peak
    offset 0) band`;

/** A row of these is an `EvidencedDeal`. Select it for a few deals at a time. */
export const EVIDENCED_DEAL_COLUMNS = `${DEAL_COLUMNS},
  h.history_since as "historySince",
  coalesce(h.history_complete, false) as "historyComplete",
  band.peak as "prevPeak",
  case when floor((band.peak->>'areaM2')::numeric) <> floor(d.area_m2)
    then ${earlierPeak('floor(e.area_m2) = floor(d.area_m2)')}
  end as "sameSizePeak"`;

export const LAST_FILED_FIRST = `order by d.filed_on desc, d.deal_date desc,
  d.price_manwon desc, d.id desc`;

/** What the codes of a region's districts start with, for `starts_with`. */
export function districtPrefix(regionCode: string): string {
  if (regionCode === NATIONWIDE) return '';
  return isDistrictCode(regionCode) ? regionCode : regionCode.slice(0, 2);
}
