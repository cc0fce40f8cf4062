import { expect, it } from 'vitest';
import { Sightings } from '../../src/components/scanner/sightings';

const readsAt = (times: number[]) => {
  const sightings = new Sightings();
  return times.filter((time) => sightings.see('9520000000011', time));
};

it('reads a code once however long it is held in view', () => {
  expect(readsAt(Array.from({ length: 100 }, (_, frame) => frame * 300))).toEqual([0]);
});

it('reads it again after it was taken away, but not after a blurred second', () => {
  expect(readsAt([0, 1000, 3000])).toEqual([0, 3000]);
});

it('reads two codes in one view once each', () => {
  const sightings = new Sightings();
  expect(['a', 'b', 'a', 'b'].map((key, frame) => sightings.see(key, frame * 100))).toEqual([true, true, false, false]);
});

it('reads a code that came into view during a pause, but not one held through it', () => {
  const sightings = new Sightings();
  sightings.see('held', 0);
  for (const time of [1000, 2000]) for (const key of ['held', 'new']) sightings.keep(key, time);
  expect([sightings.see('held', 2500), sightings.see('new', 2500)]).toEqual([false, true]);
});

it('believes a short code only when two frames in a row agree, and a long one at once', () => {
  const sightings = new Sightings();
  const frames = ['misread', 'right', 'misread', 'right', 'right'];
  expect(frames.filter((key) => sightings.believes(key, 'upc_e'))).toEqual(['right']);
  expect(sightings.believes('9520000000011', 'ean13')).toBe(true);
});
