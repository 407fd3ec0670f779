import { setImmediate as breathe } from 'node:timers/promises';
import PQueue from 'p-queue';
import { SaxesParser } from 'saxes';
import { errorForCode, errorForOtherBody } from './feedError.ts';

export type Fields = Partial<Record<string, string>>;

export interface Page<Row> {
  rows: Row[];
  pageNo: number | undefined;
  totalCount: number;
}

const SUCCESS = 0;
const NO_DATA = 3;
const SLICE_LENGTH = 16_384;

const longPages = new PQueue({ concurrency: 1 });

// Long pages take turns and pause often. Otherwise each of a district's
// statements waits behind them, and PostgreSQL idles while we parse.
async function writeInSlices(parser: SaxesParser, body: string): Promise<void> {
  parser.write(body.slice(0, SLICE_LENGTH));
  if (body.length <= SLICE_LENGTH) return;
  await longPages.add(async () => {
    for (let at = SLICE_LENGTH; at < body.length; at += SLICE_LENGTH) {
      await breathe();
      parser.write(body.slice(at, at + SLICE_LENGTH));
    }
  });
}

const wholeNumber = (text = ''): number | undefined =>
  /^\d+$/.test(text) ? Number(text) : undefined;

/** Reads one reply, or throws the FeedError that it stands for. */
export async function parsePage<Row>(
  body: string,
  status: number,
  readItem: (item: Fields) => Row,
): Promise<Page<Row>> {
  const envelope: Fields = {};
  const rows: Row[] = [];
  let fields = envelope;
  let text = '';

  const parser = new SaxesParser({ position: false });
  parser.on('error', () => {
    throw errorForOtherBody(body, status);
  });
  parser.on('opentag', ({ name }) => {
    text = '';
    if (name === 'item') fields = {};
  });
  parser.on('text', part => (text += part));
  parser.on('cdata', part => (text += part));
  parser.on('closetag', ({ name }) => {
    if (name === 'item') {
      rows.push(readItem(fields));
      fields = envelope;
    } else {
      fields[name] = text.trim();
    }
  });
  await writeInSlices(parser, body.trimStart());
  parser.close();

  const code = wholeNumber(envelope.returnReasonCode ?? envelope.resultCode);
  if (code === NO_DATA) return { rows: [], pageNo: undefined, totalCount: 0 };
  if (code !== undefined && code !== SUCCESS) throw errorForCode(code);
  const totalCount = wholeNumber(envelope.totalCount);
  if (code === undefined || totalCount === undefined || status !== 200) {
    throw errorForOtherBody(body, status);
  }
  return { rows, pageNo: wholeNumber(envelope.pageNo), totalCount };
}
