import { mean, rotate, sum, type Line, type Point } from './geometry';

/** For each pixel, how likely it is to lie on the core of a line of print. */
export interface TextMap {
  chances: Float32Array;
  width: number;
  height: number;
}

/** The first finds faint print. The others part lines that it joined. */
const THRESHOLDS = [0.4, 0.8, 0.97];
const LEAST_MEAN_CHANCE = 0.6;
const FEWEST_PIXELS = 24;
/** The model marks a band through the middle of the letters. A line is this many times as tall as that band. */
const HEIGHT_PER_CORE = 2.7;
/** Bends shorter than this many cores come from tall and hanging letters, not from the pack. */
const SMOOTHING_CORES = 5;

/** The touching groups among `pixels` whose chance is at least `least`. */
function* patches({ chances, width }: TextMap, pixels: Iterable<number>, least: number): Generator<number[]> {
  const seen = new Uint8Array(chances.length);
  for (const first of pixels) {
    if (seen[first] || chances[first]! < least) continue;
    seen[first] = 1;
    const patch = [first];
    for (const pixel of patch) {
      const x = pixel % width;
      for (const next of [pixel - width, pixel + width, x > 0 ? pixel - 1 : -1, x < width - 1 ? pixel + 1 : -1]) {
        if (seen[next] !== 0 || chances[next]! < least) continue;
        seen[next] = 1;
        patch.push(next);
      }
    }
    if (patch.length >= FEWEST_PIXELS && mean(patch.map((pixel) => chances[pixel]!)) >= LEAST_MEAN_CHANCE) yield patch;
  }
}

function longAxis(patch: Point[]): number {
  const centre = { x: mean(patch.map(({ x }) => x)), y: mean(patch.map(({ y }) => y)) };
  const offsets = patch.map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));
  const across = sum(offsets.map(({ x, y }) => 2 * x * y));
  const along = sum(offsets.map(({ x, y }) => x * x - y * y));
  const stretch = Math.hypot(across, along) / sum(offsets.map(({ x, y }) => x * x + y * y));
  // A digit or two makes a round patch, whose axis means nothing.
  return stretch < 0.7 ? 0 : Math.atan2(across, along) / 2;
}

/** The height at `x` of a straight fit to the points nearby, which follows a curve and runs on past its ends. */
function fitAt(points: Point[], x: number, reach: number): number {
  const weights = points.map((point) => Math.exp(-0.5 * ((point.x - x) / reach) ** 2));
  const average = (valueOf: (point: Point) => number) =>
    sum(points.map((point, index) => weights[index]! * valueOf(point))) / sum(weights);
  const centre = { x: average((point) => point.x), y: average((point) => point.y) };
  const spread = average((point) => (point.x - centre.x) ** 2);
  const slope = spread > 0 ? average((point) => (point.x - centre.x) * (point.y - centre.y)) / spread : 0;
  return centre.y + slope * (x - centre.x);
}

/** A patch turned level, as the heights of its pixels at each step along it. */
function levelled(patch: Point[]) {
  const axis = longAxis(patch);
  const columns = new Map<number, number[]>();
  for (const pixel of patch) {
    const { x, y } = rotate(pixel, -axis);
    const column = columns.get(Math.floor(x)) ?? [];
    columns.set(Math.floor(x), column);
    column.push(y);
  }
  return { axis, columns };
}

type Levelled = ReturnType<typeof levelled>;

/** Two lines that touch somewhere have a gap between them elsewhere. */
function isSeveralLines({ columns }: Levelled): boolean {
  const gapped = [...columns.values()].filter((ys) => Math.max(...ys) - Math.min(...ys) > 1.2 * ys.length + 2);
  return gapped.length > 0.15 * columns.size;
}

function trace({ axis, columns }: Levelled): Line {
  const middles = [...columns].map(([x, ys]) => ({ x: x + 0.5, y: mean(ys) }));
  const core = mean([...columns.values()].map((ys) => ys.length));
  const height = core * HEIGHT_PER_CORE;
  const left = Math.min(...columns.keys()) - height * 0.4;
  const right = Math.max(...columns.keys()) + 1 + height * 0.4;
  const steps = Math.ceil((right - left) / height);
  const path = Array.from({ length: steps + 1 }, (_, step) => {
    const x = left + ((right - left) * step) / steps;
    return rotate({ x, y: fitAt(middles, x, core * SMOOTHING_CORES) }, axis);
  });
  return { path, height };
}

/** Follows each line along its own curve: a box around a line on a jar would take in its neighbours. */
export function traceLines(map: TextMap, pixels: Iterable<number> = map.chances.keys(), attempt = 0): Line[] {
  return [...patches(map, pixels, THRESHOLDS[attempt]!)].flatMap((patch) => {
    const shape = levelled(
      patch.map((pixel) => ({ x: (pixel % map.width) + 0.5, y: Math.floor(pixel / map.width) + 0.5 })),
    );
    return isSeveralLines(shape) && attempt + 1 < THRESHOLDS.length
      ? traceLines(map, patch, attempt + 1)
      : [trace(shape)];
  });
}
