import { mean, rotate, sum, type Line, type Point } from './geometry';

/** For each pixel, how likely it is to lie on the core of a line of print. */
export interface TextMap {
  chances: Float32Array;
  width: number;
  height: number;
}

const ON_CORE = 0.4;
const LEAST_MEAN_CHANCE = 0.6;
const FEWEST_PIXELS = 24;
/** The model marks a band through the middle of the letters. A line is this many times as tall as that band. */
const HEIGHT_PER_CORE = 2.7;
/** Bends shorter than this many cores come from tall and hanging letters, not from the pack. */
const SMOOTHING_CORES = 5;

function* patches({ chances, width }: TextMap): Generator<Point[]> {
  const seen = new Uint8Array(chances.length);
  for (let first = 0; first < chances.length; first += 1) {
    if (seen[first] || chances[first]! < ON_CORE) continue;
    seen[first] = 1;
    const pixels = [first];
    for (const pixel of pixels) {
      const x = pixel % width;
      for (const next of [pixel - width, pixel + width, x > 0 ? pixel - 1 : -1, x < width - 1 ? pixel + 1 : -1]) {
        if (seen[next] !== 0 || chances[next]! < ON_CORE) continue;
        seen[next] = 1;
        pixels.push(next);
      }
    }
    if (pixels.length < FEWEST_PIXELS || mean(pixels.map((pixel) => chances[pixel]!)) < LEAST_MEAN_CHANCE) continue;
    yield pixels.map((pixel) => ({ x: (pixel % width) + 0.5, y: Math.floor(pixel / width) + 0.5 }));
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

function trace(patch: Point[]): Line {
  const axis = longAxis(patch);
  const columns = new Map<number, number[]>();
  for (const pixel of patch) {
    const { x, y } = rotate(pixel, -axis);
    const column = columns.get(Math.floor(x)) ?? [];
    columns.set(Math.floor(x), column);
    column.push(y);
  }
  const middles = [...columns].map(([x, ys]) => ({ x: x + 0.5, y: mean(ys) }));
  const core = patch.length / columns.size;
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
export const traceLines = (map: TextMap): Line[] => [...patches(map)].map(trace);
