import { expect, test } from 'vitest';
import { SAMPLE_COMPLEXES } from '../../../dev/sample/complexes.ts';
import { writeSampleFactFiles } from '../../../dev/sample/facts.ts';
import { BUNDANG, filing } from '../../support/world.ts';
import { factsWorld } from './support.ts';

const { world, pathTo, importFiles, factsOf } = await factsWorld();

test("the sample files fill a sample complex's page", async () => {
  const complex = SAMPLE_COMPLEXES.find(({ district }) => district === BUNDANG);
  world.feed.add(filing(complex));
  await world.loadQuickly({ districts: [BUNDANG] });

  const files = await importFiles(
    ...(await writeSampleFactFiles(pathTo(''), SAMPLE_COMPLEXES)),
  );
  expect(files.filter(({ skipped }) => skipped > 0)).toEqual([]);

  const facts = await factsOf(complex.complexId);
  expect(Object.values(facts)).not.toContain(null);
  expect(facts.lat).toBeCloseTo(complex.lat, 4);
  expect(facts.schoolDistricts).toHaveLength(2);
  expect(new Set(facts.pois.map(({ kind }) => kind)).size).toBe(2);
});
