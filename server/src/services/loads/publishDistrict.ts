import type { Day } from '@jipkkachi/core';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { raiseDataVersion } from '../../db/dataVersion.ts';
import { createAlerts } from '../alerts/createAlerts.ts';
import {
  applyDifferences,
  type Transition,
} from '../deals/applyDifferences.ts';
import { findPastReads, isNewsRead, noteReads } from '../deals/monthReads.ts';
import { recomputeRecords } from '../deals/records.ts';
import { relocate } from '../deals/relocate.ts';
import { stageDifferences } from '../deals/staging.ts';
import { storeComplexes } from '../deals/storeComplexes.ts';
import type { MonthRead } from '../feed/readMonth.ts';
import { noteUnpublishedDays } from '../reports/publishReports.ts';

export interface DistrictReads {
  district: string;
  day: Day;
  isBackfill: boolean;
  reads: MonthRead[];
}

export interface Published {
  transitions: Transition[];
  alerts: number;
}

/** Deals, then records, then alerts, in the caller's transaction. */
export async function publishDistrict(
  { clock, log }: Context,
  connection: pg.ClientBase,
  { district, day, isBackfill, reads }: DistrictReads,
): Promise<Published> {
  const months = reads.map(({ month }) => month);
  const sales = reads.flatMap(read => read.sales);
  const past = await findPastReads(connection, district);

  // A retired district code answers with empty months, like a quiet one.
  const trustAbsence = sales.length > 0;
  if (!trustAbsence && months.some(month => past.get(month)?.everHadRows)) {
    log.warn({ district }, 'district went empty');
  }

  const { changedCount, heldElsewhere } = await storeComplexes(
    connection,
    { district, isBackfill },
    sales,
  );
  await stageDifferences(
    connection,
    district,
    reads.map(read => ({
      ...read,
      isNews: !isBackfill && isNewsRead(past, read.month, day),
    })),
  );
  const moves = await relocate(connection, {
    district,
    day,
    months,
    heldElsewhere,
  });
  const changes = await applyDifferences(connection, {
    district,
    day,
    trustAbsence,
  });
  const historyGrew = await noteReads(
    connection,
    { district, day, past },
    reads,
  );

  const transitions = changes.filter(change => change.kind !== null);
  if (transitions.length > 0) {
    await recomputeRecords(
      connection,
      transitions.map(({ id }) => id),
      day,
    );
  }
  const news = transitions.filter(({ kind }) => kind === 'news');
  const alerts = news.length
    ? await createAlerts(
        connection,
        news.map(({ id }) => id),
        clock(),
      )
    : 0;

  if (transitions.length + moves.length > 0) {
    await noteUnpublishedDays(connection, {
      ownDay: isBackfill ? null : day,
      otherDays: moves.flatMap(({ newsDay }) => newsDay ?? []),
    });
  }
  if (historyGrew || changedCount + moves.length + changes.length > 0) {
    await raiseDataVersion(connection);
  }
  return { transitions, alerts };
}
