import {
  BASELINE_WEEKS,
  daysBetween,
  marketTemperature,
  NATIONWIDE,
  type Day,
  type TemperatureInputs,
} from '@jipkkachi/core';
import { selectRows, type Queryable } from '../../db/sql.ts';

/**
 * A load's own day gets fresh temperatures. Another day only gets the reports
 * that it lacks, which is how deals that moved district keep one.
 */
export async function noteUnpublishedDays(
  db: Queryable,
  { ownDay, otherDays }: { ownDay: Day | null; otherDays: Day[] },
): Promise<void> {
  await db.query(
    `insert into unpublished_days as stored
     select distinct day, day is not distinct from $1::date
     from unnest($2::date[] || $1::date) as day where day is not null
     on conflict (date) do update set is_own_day = true
     where excluded.is_own_day and not stored.is_own_day`,
    [ownDay, otherDays],
  );
}

/** The whole weeks between the first load's day and the week ending on `day`. */
function baselineWeeksOf(day: Day, firstLoadDay: Day): number {
  const weeks = Math.floor(daysBetween(firstLoadDay, day) / 7) - 1;
  return Math.max(0, Math.min(BASELINE_WEEKS, weeks));
}

/** One row for each region with a news deal filed on `day`. */
const findInputs = (
  db: Queryable,
  day: Day,
  baselineWeeks: number,
): Promise<(TemperatureInputs & { regionCode: string })[]> =>
  selectRows(
    db,
    `select region as "regionCode", $2::int as "baselineWeeks",
       count(*) filter (where not cancelled and this_week) as "weekDeals",
       count(*) filter (where is_record and this_week) as "weekRecords",
       count(*) filter (where not cancelled and not this_week) as "baselineDeals"
     from deals,
       lateral (select filed_on > $1::date - 7 as this_week) as week,
       lateral (values (region_code), (left(region_code, 2) || '000'),
                       ('${NATIONWIDE}')) as regions (region)
     where is_news and filed_on > $1::date - 7 * ($2::int + 1) and filed_on <= $1
     group by region having max(filed_on) = $1`,
    [day, baselineWeeks],
  );

/** Stores the temperatures of the noted days, or of those before a day. */
export async function publishReports(
  db: Queryable,
  before: Day = 'infinity',
): Promise<void> {
  const days = await selectRows<{
    day: Day;
    isOwnDay: boolean;
    firstLoadDay: Day;
  }>(
    db,
    `delete from unpublished_days where date < $1
     returning date as day, is_own_day as "isOwnDay",
       (select min(first_read_on) from month_reads) as "firstLoadDay"`,
    [before],
  );
  for (const { day, isOwnDay, firstLoadDay } of days) {
    const rows = await findInputs(db, day, baselineWeeksOf(day, firstLoadDay));
    const reports = rows.map(({ regionCode, ...inputs }) => ({
      region: regionCode,
      temperature: marketTemperature(inputs),
      inputs,
    }));
    await db.query(
      `insert into reports (region_code, date, temperature, temperature_inputs)
       select region, $1, temperature, inputs
       from jsonb_to_recordset($2) as (region text, temperature int, inputs jsonb)
       on conflict (region_code, date) do update
       set temperature = excluded.temperature,
           temperature_inputs = excluded.temperature_inputs
       where $3`,
      [day, JSON.stringify(reports), isOwnDay],
    );
  }
}
