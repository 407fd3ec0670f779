import { DISTRICT_CODES } from '@jipkkachi/core';
import { districtRings, OUTLINES, outlineOf } from '@jipkkachi/core/outlines';
import { expect, test } from 'vitest';

function codesAt(lng, lat) {
  const crossings = ring =>
    ring.slice(1).filter(([x, y], index) => {
      const [x0, y0] = ring[index];
      return (
        y > lat !== y0 > lat && lng < x + ((lat - y) * (x0 - x)) / (y0 - y)
      );
    });
  return OUTLINES.filter(
    ({ rings }) => rings().flatMap(crossings).length % 2 === 1,
  ).flatMap(({ codes }) => codes);
}

test("each of today's 256 districts has one outline, of closed rings", () => {
  expect(DISTRICT_CODES).toHaveLength(256);
  expect(OUTLINES.flatMap(({ codes }) => codes).sort()).toEqual(
    DISTRICT_CODES.toSorted(),
  );
  for (const code of DISTRICT_CODES) {
    const rings = districtRings(code);
    expect(rings.flat().length, code).toBeGreaterThan(20);
    for (const ring of rings) expect(ring.at(-1), code).toEqual(ring[0]);
  }
});

test.each([
  ['Seoul City Hall', 126.978, 37.5665, ['11140']],
  ['여의도', 126.9245, 37.5219, ['11560']],
  ['Gwangju City Hall, recoded', 126.8514, 35.16, ['12240']],
  ['Incheon Airport, in the old 중구', 126.4505, 37.4602, ['28155']],
  ['인천역, in the old 중구', 126.617, 37.4764, ['28125']],
  ['송림동, in the old 동구', 126.648, 37.478, ['28125']],
  ['동탄역', 127.0956, 37.2003, ['41591', '41593', '41595', '41597']],
  ['the East Sea', 130, 37, []],
])('finds %s', (_place, lng, lat, codes) => {
  expect(codesAt(lng, lat)).toEqual(codes);
});

test('독도 is part of 울릉군, and within the frame of its map', () => {
  expect(codesAt(131.865, 37.2418)).toEqual(['47940']);
  expect(outlineOf('47940').frame.east).toBeGreaterThan(131.87);
});

test('an unknown district has no rings', () => {
  expect(districtRings('99999')).toEqual([]);
});
