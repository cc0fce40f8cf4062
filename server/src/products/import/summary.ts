import type { ImportReport } from './importFile';
import { SKIP_CAUSES, type SkipCause } from './parseLine';

const count = (number: number) => number.toLocaleString('en');

export function summarise({ added, updated, older, undated, skipped }: ImportReport): string {
  const lines = [`Imported ${count(added + updated)} records: ${count(added)} new, ${count(updated)} replaced.`];
  if (older > 0) lines.push(`Skipped ${count(older)}: the catalogue holds a newer record.`);
  for (const [cause, { lines: total, firstLine }] of Object.entries(skipped)) {
    lines.push(`Skipped ${count(total)}: ${SKIP_CAUSES[cause as SkipCause]} (first on line ${firstLine}).`);
  }
  if (undated > 0) {
    lines.push(
      `${count(undated)} had no date and count as out of date. If you know the export's date, give --exported-on.`,
    );
  }
  return lines.join('\n');
}
