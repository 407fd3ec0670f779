import {
  FAVORITES_FULL_MESSAGE,
  kstDay,
  MAX_FAVORITES,
  SIZE_BANDS,
  type Favorite,
  type FavoriteOptions,
} from '@jipkkachi/core';
import { QueryTypes, type Transaction } from 'sequelize';
import type { Context } from '../../context.ts';
import type { FavoriteKey } from '../../db/models/Favorite.ts';
import { Refusal } from '../../refusal.ts';
import { DEAL_COLUMNS, LAST_FILED_FIRST } from '../deals/dealColumns.ts';
import { seeDevice, withDevice } from './knownDevice.ts';

// Band by band, so that each look-up is one end of an index range however
// many deals the complex has. "offset 0" keeps the planner from scanning the
// day's news instead, which its statistics always take for a handful.
const dealsInBands = (
  filter: string,
  limit: number | 'all',
  kept = 'true',
): string => `
  select ${DEAL_COLUMNS}
  from unnest(f.size_bands::size_band[]) band cross join lateral (
    select * from deals d
    where d.complex_id = f.complex_id and d.size_band = band
      and not d.cancelled and ${filter}
    ${LAST_FILED_FIRST} limit ${limit} offset 0) d
  where ${kept} ${LAST_FILED_FIRST} limit ${limit}`;

const FAVORITES = `
  select f.device_id as "deviceId", f.complex_id as "complexId",
         f.alerts_on as "alertsOn", f.size_bands as "sizeBands",
         f.created_at as "createdAt", c.name as "complexName",
         c.region_code as "regionCode", c.dong_name as "dongName",
         (select to_json(deal) from (${dealsInBands('true', 1)}) deal)
           as "lastDeal",
         (select coalesce(json_agg(deal), '[]')
          from (${dealsInBands('d.filed_on = $today', 'all', 'd.is_news')}) deal)
           as "todayDeals"
  from favorites f join complexes c on c.id = f.complex_id
  where f.device_id = $deviceId
    and f.complex_id = coalesce($complexId, f.complex_id)
  order by f.created_at desc, f.complex_id`;

async function readFavorites(
  { db, clock }: Context,
  which: { deviceId: string; complexId: string | null },
  transaction?: Transaction,
): Promise<Favorite[]> {
  const rows = await db.sequelize.query<
    Omit<Favorite, 'createdAt'> & { createdAt: Date }
  >(FAVORITES, {
    type: QueryTypes.SELECT,
    bind: { ...which, today: kstDay(clock()) },
    transaction,
  });
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listFavorites(
  context: Context,
  deviceId: string,
): Promise<Favorite[]> {
  const [favorites] = await Promise.all([
    readFavorites(context, { deviceId, complexId: null }),
    seeDevice(context, deviceId),
  ]);
  return favorites;
}

/** Adds the favorite, or changes its options. */
export function saveFavorite(
  context: Context,
  key: FavoriteKey,
  { alertsOn, sizeBands }: FavoriteOptions,
): Promise<Favorite> {
  const { Complex, Favorite } = context.db.models;
  const { deviceId, complexId } = key;
  const options = {
    alertsOn,
    sizeBands: SIZE_BANDS.filter(band => sizeBands.includes(band)),
  };
  return withDevice(context, deviceId, async transaction => {
    if (!(await Complex.findByPk(complexId, { transaction }))) {
      throw new Refusal(404, 'No such complex');
    }
    const [updated] = await Favorite.update(options, {
      where: { deviceId, complexId },
      transaction,
    });
    if (!updated) {
      const count = await Favorite.count({ where: { deviceId }, transaction });
      if (count >= MAX_FAVORITES) {
        throw new Refusal(409, FAVORITES_FULL_MESSAGE);
      }
      await Favorite.create(
        { ...key, ...options, createdAt: context.clock() },
        { transaction },
      );
    }
    const [favorite] = await readFavorites(context, key, transaction);
    return favorite!;
  });
}

export async function removeFavorite(
  context: Context,
  { deviceId, complexId }: FavoriteKey,
): Promise<void> {
  await seeDevice(context, deviceId);
  await context.db.models.Favorite.destroy({ where: { deviceId, complexId } });
}
