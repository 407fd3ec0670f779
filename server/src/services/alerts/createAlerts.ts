import type { Queryable } from '../../db/sql.ts';
import { alertIdPrefix } from './alertIds.ts';
import { WANTED_KIND } from './alertKind.ts';

// The lock passes over a device that is reset meanwhile, where the foreign
// key alone would fail the load.
const CREATE_ALERTS = `
  with wanted as (
    select v.id as device_id, d.id as deal_id, d.complex_id,
           ${WANTED_KIND} as kind
    from deals d
    join favorites f on f.complex_id = d.complex_id and f.alerts_on
    join devices v on v.id = f.device_id
    where d.id = any($1) and ${WANTED_KIND} is not null
    order by v.id, d.id
    for key share of v
  ), made as (
    insert into alerts (id, device_id, deal_id, complex_id, kind, created_at)
    select ($3 || lpad(to_hex(nextval('alert_numbers')), 15, '0'))::uuid,
           device_id, deal_id, complex_id, kind, $2
    from wanted
    returning id, device_id, deal_id
  )
  insert into pushes (id, device_id, deal_id, created_at, review_at)
  select id, device_id, deal_id, $2, $2 from made`;

/**
 * Alerts the favorites of newly filed deals, inside the transaction that
 * publishes them, which happens once for each deal. Returns how many it made.
 */
export async function createAlerts(
  connection: Queryable,
  dealIds: number[],
  now: Date,
): Promise<number> {
  if (dealIds.length === 0) return 0;
  const { rowCount } = await connection.query(CREATE_ALERTS, [
    dealIds,
    now,
    alertIdPrefix(now),
  ]);
  return rowCount ?? 0;
}
