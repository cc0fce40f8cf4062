import { angleOf, distance, endOf, lettersIn, mainSlant, reversed, rotate, startOf, type Line } from './geometry';

/** Lines that run the same way. */
export interface Run {
  lines: Line[];
  angle: number;
}

export const turnedOver = ({ lines, angle }: Run): Run => ({ lines: lines.map(reversed), angle: angle + Math.PI });

/** The main print, then any that is set across it, as on the side of a pack. Either may still be upside down. */
export function splitByDirection(lines: Line[]): Run[] {
  const slant = mainSlant(lines);
  const isAcross = (line: Line) => lettersIn(line) > 8 && Math.abs(Math.sin(angleOf(line) - slant)) > Math.SQRT1_2;
  const run = (members: Line[], angle: number): Run => ({
    angle,
    lines: members.map((line) => (Math.cos(angleOf(line) - angle) < 0 ? reversed(line) : line)),
  });
  const along = lines.filter((line) => !isAcross(line));
  return [run(along, slant), run(lines.filter(isAcross), slant + Math.PI / 2)].filter(({ lines }) => lines.length > 0);
}

function place(line: Line, angle: number) {
  const path = line.path.map((point) => rotate(point, -angle));
  const level = { ...line, path };
  const inset = Math.min(0.6 * line.height, distance(startOf(level), endOf(level)) / 3);
  const yAt = (x: number) =>
    path.reduce((near, point) => (Math.abs(point.x - x) < Math.abs(near.x - x) ? point : near)).y;
  const [left, right] = [startOf(level).x + inset, endOf(level).x - inset];
  return { line, left, right, yAt, y: yAt((left + right) / 2) };
}

type Placed = ReturnType<typeof place>;

const sharesColumn = (a: Placed, b: Placed) => a.left < b.right && b.left < a.right;

/**
 * Down each column, and columns from the left, so that a nutrition table is not woven into the list beside it.
 * The two rules are from Breuel, "High Performance Document Layout Analysis" (2003).
 */
export function inReadingOrder({ lines, angle }: Run): Line[] {
  const all = lines.map((line) => place(line, angle)).sort((a, b) => a.y - b.y);

  function comesBefore(a: Placed, b: Placed): boolean {
    if (sharesColumn(a, b)) {
      // Compared where both are printed, since a curved line is not at one height.
      const x = (Math.max(a.left, b.left) + Math.min(a.right, b.right)) / 2;
      return a.yAt(x) < b.yAt(x);
    }
    const divides = (c: Placed) => (c.y - a.y) * (c.y - b.y) < 0 && sharesColumn(c, a) && sharesColumn(c, b);
    return a.left < b.left && !all.some(divides);
  }

  const ordered: Line[] = [];
  const visited = new Set<Placed>();
  function visit(next: Placed) {
    visited.add(next);
    for (const other of all) if (!visited.has(other) && comesBefore(other, next)) visit(other);
    ordered.push(next.line);
  }
  for (const next of all) if (!visited.has(next)) visit(next);
  return ordered;
}
