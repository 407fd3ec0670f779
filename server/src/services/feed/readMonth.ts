import type { Month } from '@jipkkachi/core';
import pRetry from 'p-retry';
import type { Context } from '../../context.ts';
import type { FeedConnection, PageAddress } from './feedConnection.ts';
import { FeedError } from './feedError.ts';
import { parsePage, type Page } from './parsePage.ts';
import { readSale, type Sale, type UnreadableRow } from './readSale.ts';

export interface MonthRead {
  month: Month;
  sales: Sale[];
  skippedRows: number;
}

export type MonthReader = (
  district: string,
  month: Month,
) => Promise<MonthRead>;

type Row = Sale | UnreadableRow;

const RETRIES = 3;
/** So many failed months in a row mean that asking on only wastes quota. */
const OUTAGE_STREAK = 120;

const readPage = (
  feed: FeedConnection,
  address: PageAddress,
): Promise<Page<Row>> =>
  feed.get(address, async (body, status) => {
    try {
      return await parsePage(body, status, item =>
        readSale(item, address.month),
      );
    } catch (error) {
      if (error instanceof FeedError && error.fault !== 'passing') {
        feed.stop(error);
      }
      throw error;
    }
  });

async function readAllPages(
  nextPage: (pageNo: number) => Promise<Page<Row>>,
): Promise<Row[]> {
  const { rows: firstRows, totalCount } = await nextPage(1);
  let rows = firstRows;
  for (let pageNo = 2; rows.length < totalCount; pageNo += 1) {
    const page = await nextPage(pageNo);
    if (page.totalCount !== totalCount) {
      throw new FeedError('passing', 'The month changed between its pages');
    }
    const expected = Math.min(firstRows.length, totalCount - rows.length);
    const isNext = (page.pageNo ?? pageNo) === pageNo;
    if (!isNext || expected === 0 || page.rows.length !== expected) break;
    rows = rows.concat(page.rows);
  }
  if (rows.length !== totalCount) {
    throw new FeedError(
      'passing',
      `The pages do not add up to their totalCount of ${totalCount}`,
    );
  }
  return rows;
}

function noReadableRow(badFields: string[]): FeedError {
  const hint = badFields.includes('aptSeq')
    ? '. RTMSDataSvcAptTrade has no aptSeq; RTMSDataSvcAptTradeDev is needed'
    : '';
  return new FeedError(
    'unreadable',
    `No row is readable: bad ${badFields.join(', ')}${hint}`,
  );
}

/** Reads a district-month whole, or throws a FeedError. */
export function createMonthReader(
  { config, log }: Pick<Context, 'config' | 'log'>,
  feed: FeedConnection,
): MonthReader {
  let failuresInARow = 0;

  // From the first page again: by the next try the rows may have shifted.
  async function readRows(district: string, month: Month): Promise<Row[]> {
    const failuresByPage = new Map<number, number>();
    let currentPage = 1;
    try {
      const rows = await pRetry(
        () =>
          readAllPages(pageNo => {
            currentPage = pageNo;
            return readPage(feed, { district, month, pageNo });
          }),
        {
          retries: RETRIES * 10,
          minTimeout: config.MOLIT_RETRY_DELAY_MS,
          maxTimeout: config.MOLIT_RETRY_DELAY_MS * 2 ** RETRIES,
          randomize: true,
          shouldRetry(error) {
            const failures = (failuresByPage.get(currentPage) ?? 0) + 1;
            failuresByPage.set(currentPage, failures);
            const passing =
              error instanceof FeedError && error.fault === 'passing';
            return passing && failures <= RETRIES && !feed.stoppedBy;
          },
        },
      );
      failuresInARow = 0;
      return rows;
    } catch (error) {
      failuresInARow += 1;
      if (failuresInARow >= OUTAGE_STREAK && error instanceof FeedError) {
        feed.stop(
          new FeedError('outage', `The feed is down: ${error.message}`),
        );
      }
      throw error;
    }
  }

  return async (district, month) => {
    const rows = await readRows(district, month);
    const sales = rows.filter(row => 'complexId' in row);
    const skipped = rows.filter(row => 'badField' in row);
    if (skipped.length > 0) {
      const badFields = [...new Set(skipped.map(row => row.badField))];
      if (sales.length === 0) throw noReadableRow(badFields);
      log.warn(
        { district, month, count: skipped.length, badFields },
        'unreadable rows skipped',
      );
    }
    return { month, sales, skippedRows: skipped.length };
  };
}
