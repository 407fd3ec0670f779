import { DISTRICT_CODES, regionNames } from '@jipkkachi/core';
import { expect, test } from 'vitest';
import { placeNames } from '../../app/src/components/complex/LocationMap/placeNames.ts';
import { sceneOf } from '../../app/src/components/complex/LocationMap/scene.ts';

const SIZE = { width: 334, height: 220 };
const YEONGDEUNGPO = '11560';
const YEOUIDO = [126.933, 37.5203];

const isOnMap = ({ x, y }) =>
  x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;
const namesOn = scene => placeNames(scene, regionNames('ko').name);

test('every district is drawn on its map, with no pin without a location', () => {
  for (const code of DISTRICT_CODES) {
    const { district, pin } = sceneOf(code, undefined, SIZE);
    expect(district.path, code).toMatch(/^M[-\d. LMZ]+Z$/);
    expect(isOnMap(district.middle), code).toBe(true);
    expect(pin).toBeUndefined();
  }
});

test('north is up, and the scale bar is true in both directions', () => {
  const [lng, lat] = YEOUIDO;
  const { pin, scale } = sceneOf(YEONGDEUNGPO, YEOUIDO, SIZE);
  const west = sceneOf(YEONGDEUNGPO, [lng - 0.01, lat], SIZE).pin;
  const north = sceneOf(YEONGDEUNGPO, [lng, lat + 0.01], SIZE).pin;
  const kmPerPoint = scale.km / scale.width;
  expect((pin.x - west.x) * kmPerPoint).toBeCloseTo(0.883);
  expect((pin.y - north.y) * kmPerPoint).toBeCloseTo(1.11);
});

test('the map widens for a pin on a far island', () => {
  const chujado = [126.3, 33.96];
  expect(isOnMap(sceneOf('50110', chujado, SIZE).pin)).toBe(true);
});

test('names the district and its neighbours, never under the pin', () => {
  const names = namesOn(sceneOf(YEONGDEUNGPO, YEOUIDO, SIZE));
  expect(names[0]).toMatchObject({ text: '영등포구', isOwn: true });
  expect(names.map(({ text }) => text)).toContain('용산구');

  const central = sceneOf(YEONGDEUNGPO, [126.905, 37.518], SIZE);
  const [own] = namesOn(central);
  expect(own.text).toBe('영등포구');
  expect(own.top).toBeGreaterThan(central.pin.y);
});

test('all of 화성시 is not named after one of its districts', () => {
  const names = namesOn(sceneOf('41597', undefined, SIZE));
  expect(names.filter(({ isOwn }) => isOwn)).toEqual([]);
});

test('a district newer than the app shows its pin with nothing shaded', () => {
  const scene = sceneOf('11999', YEOUIDO, SIZE);
  expect(scene.district).toBeUndefined();
  expect(isOnMap(scene.pin)).toBe(true);
  expect(scene.neighbours.flatMap(({ codes }) => codes)).toContain(
    YEONGDEUNGPO,
  );
});
