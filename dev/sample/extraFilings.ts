import { kstDay, sizeBandOf, type SizeBand } from '@jipkkachi/core';
import type { Context } from '../../server/src/context.ts';
import { selectRows } from '../../server/src/db/sql.ts';
import { Refusal } from '../../server/src/refusal.ts';
import type { Filing } from '../feed/filing.ts';
import { SAMPLE_COMPLEXES } from './complexes.ts';
import { diceFor } from './dice.ts';
import { inventFiling, inventReleases } from './market.ts';

/** What the controls filed. Forgotten, it would vanish from the next start's feed. */
export async function findExtraFilings({ db }: Context): Promise<Filing[]> {
  await db.pool.query(
    'create table if not exists sample_filings (filing jsonb not null)',
  );
  const rows = await selectRows<{ filing: Filing }>(
    db.pool,
    'table sample_filings',
  );
  return rows.map(({ filing }) => filing);
}

export async function keepExtraFilings(
  { db }: Context,
  filings: Filing[],
): Promise<void> {
  await db.pool.query(
    'insert into sample_filings select jsonb_array_elements($1)',
    [JSON.stringify(filings)],
  );
}

export async function inventMoreFilings(context: Context): Promise<Filing[]> {
  const { length } = await findExtraFilings(context);
  return inventReleases(kstDay(context.clock()), `extra ${length}`, 0.5).map(
    ({ filing }) => filing,
  );
}

/** A sale in the newest favorite, 5% above its peak or a little below it. */
export async function inventFavoriteFiling(
  context: Context,
  kind: 'newDeal' | 'record',
): Promise<Filing> {
  const [series] = await selectRows<{
    complexId: string;
    band: SizeBand;
    peak: number;
    dealCount: number;
  }>(
    context.db.pool,
    `select complex_id as "complexId", size_band as band,
            max(price_manwon) as peak, count(*) as "dealCount"
     from favorites join deals using (complex_id)
     where not cancelled and size_band::text = any(size_bands::text[])
     group by device_id, complex_id, size_band, alerts_on, created_at
     order by alerts_on desc, created_at desc, count(*) desc limit 1`,
  );
  const complex = SAMPLE_COMPLEXES.find(
    ({ complexId }) => complexId === series?.complexId,
  );
  if (!series || !complex) throw new Refusal(409, 'Tap ♥ on a complex first.');

  const { band, peak, dealCount } = series;
  const areas = complex.areas.filter(area => sizeBandOf(area) === band);
  const dice = diceFor(`${complex.complexId} ${dealCount}`);
  const factor = kind === 'record' ? 1.05 : dice.between(940, 990) / 1000;
  return {
    ...inventFiling({ ...complex, areas }, kstDay(context.clock()), dice),
    // A floor of its own, so that it is never the twin of the one before.
    floor: 1 + (dealCount % complex.topFloor),
    priceManwon: Math.round((peak * factor) / 100) * 100,
    direct: false,
  };
}
