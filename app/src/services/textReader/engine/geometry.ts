export interface Point {
  x: number;
  y: number;
}

/** A line of print: evenly spaced points along its middle, in reading direction, and its height. It may curve. */
export interface Line {
  path: Point[];
  height: number;
}

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]): number => (values.length > 0 ? sum(values) / values.length : 0);

export const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

export const startOf = ({ path }: Line): Point => path[0]!;
export const endOf = ({ path }: Line): Point => path.at(-1)!;

export const lengthOf = ({ path }: Line): number => sum(path.slice(1).map((to, index) => distance(path[index]!, to)));

export const angleOf = (line: Line): number =>
  Math.atan2(endOf(line).y - startOf(line).y, endOf(line).x - startOf(line).x);

export const reversed = (line: Line): Line => ({ ...line, path: [...line.path].reverse() });

export const scaled = ({ path, height }: Line, scale: number): Line => ({
  path: path.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
  height: height * scale,
});

export function rotate({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** About how many letters a line holds. */
export const lettersIn = (line: Line): number => (2.5 * lengthOf(line)) / line.height;

/** The value that the given share of all letters lies below, so that a large heading counts for little. */
export function quantileByLetters(lines: Line[], share: number, valueOf: (line: Line) => number): number {
  let remaining = share * sum(lines.map(lettersIn));
  const sorted = [...lines].sort((a, b) => valueOf(a) - valueOf(b));
  return valueOf(sorted.find((line) => (remaining -= lettersIn(line)) <= 0) ?? sorted[0]!);
}

/** The slant that most of the print has, from a quarter turn back to a quarter turn on. */
export function mainSlant(lines: Line[]): number {
  // Doubling the angles makes a line and its reverse agree.
  const along = (part: (angle: number) => number) =>
    sum(lines.map((line) => lettersIn(line) ** 2 * part(2 * angleOf(line))));
  return Math.atan2(along(Math.sin), along(Math.cos)) / 2;
}
