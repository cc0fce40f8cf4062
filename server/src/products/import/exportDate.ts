import { basename } from 'node:path';
import { UNKNOWN_DATE } from '@scanner/core/model';

/** A daily delta is named after the first and last second that it covers. */
const DELTA_NAME = /_\d{10}_(\d{10})\.jsonl?(?:\.gz)?$/;

export function dateInFileName(file: string): string | undefined {
  const time = Number(DELTA_NAME.exec(basename(file))?.[1]) * 1000;
  return time <= Date.now() ? new Date(time).toISOString() : undefined;
}

const later = (a: string, b = UNKNOWN_DATE) => (a > b ? a : b);

/**
 * Tells when a file's records left the provider, and never names a later time than is certain. The file's own time is
 * no guide, since a download or a copy resets it. But an export is at least as recent as the latest edit in it, which
 * a few hundred records of a real one narrow down to days.
 */
export class ExportDate {
  #latestEdit = UNKNOWN_DATE;

  constructor(private readonly stated?: string) {}

  noteEdit(lastModifiedAt: string | undefined): void {
    this.#latestEdit = later(this.#latestEdit, lastModifiedAt);
  }

  /** The provider dates every record, so one with no date came some other way, and its neighbours prove nothing. */
  of(lastModifiedAt: string | undefined): string {
    if (this.stated) return later(this.stated, lastModifiedAt);
    return lastModifiedAt ? this.#latestEdit : UNKNOWN_DATE;
  }
}
