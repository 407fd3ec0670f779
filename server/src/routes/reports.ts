import {
  NATIONWIDE,
  REGIONS,
  reportQuerySchema,
  type NoReport,
  type Report,
} from '@jipkkachi/core';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import type { Cached } from '../middleware/replyCache.ts';
import { Refusal } from '../refusal.ts';
import { loadStatus } from '../services/loads/loadStatus.ts';
import { findReport } from '../services/reports/findReport.ts';

export function getReport(context: Context, cached: Cached): RequestHandler {
  return cached(async request => {
    const { region, date } = reportQuerySchema.parse(request.query);
    const today = await loadStatus(context, region);
    const report = await findReport(context.db, region, date ?? today.date);
    if (report) return { body: { ...report, today } satisfies Report };

    if (region !== NATIONWIDE && !REGIONS.some(({ code }) => code === region)) {
      throw new Refusal(404, 'No such region');
    }
    const message = 'The region has no report on or before that day';
    return { status: 404, body: { message, today } satisfies NoReport };
  });
}
