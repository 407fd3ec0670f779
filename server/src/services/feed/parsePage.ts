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

const wholeNumber = (text = ''): number | undefined =>
  /^\d+$/.test(text) ? Number(text) : undefined;

/** Reads one reply, or throws the FeedError that it stands for. */
export function parsePage<Row>(
  body: string,
  status: number,
  readItem: (item: Fields) => Row,
): Page<Row> {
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
  parser.write(body.trimStart()).close();

  const code = wholeNumber(envelope.returnReasonCode ?? envelope.resultCode);
  if (code === NO_DATA) return { rows: [], pageNo: undefined, totalCount: 0 };
  if (code !== undefined && code !== SUCCESS) throw errorForCode(code);
  const totalCount = wholeNumber(envelope.totalCount);
  if (code === undefined || totalCount === undefined || status !== 200) {
    throw errorForOtherBody(body, status);
  }
  return { rows, pageNo: wholeNumber(envelope.pageNo), totalCount };
}
