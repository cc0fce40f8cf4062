/** A camera loses a code for a few frames while it refocuses, so only a longer gap counts as taking it away. */
const OUT_OF_VIEW_MS = 1500;

/** These have so few bars, or so weak a frame, that a blurred one can read as another product's valid code. */
const EASILY_MISREAD = ['upc_e', 'ean8', 'itf14'];

/** Turns a stream of camera frames into one read for each time that a product is held up. */
export class Sightings {
  private readonly lastSeen = new Map<string, number>();

  private lastDoubtfulKey?: string;

  /** Whether a frame can be believed. A code that is easily misread must be read twice running. */
  believes(key: string, symbology: string): boolean {
    if (!EASILY_MISREAD.includes(symbology)) return true;
    const agrees = key === this.lastDoubtfulKey;
    this.lastDoubtfulKey = key;
    return agrees;
  }

  /** Notes that a frame shows `key`. True if it has just come into view. */
  see(key: string, now = Date.now()): boolean {
    const before = this.lastSeen.get(key) ?? -Infinity;
    this.lastSeen.set(key, now);
    return now - before > OUT_OF_VIEW_MS;
  }

  /** For a frame that may not be read: a code already in view stays so, and a new one is still to be read. */
  keep(key: string, now = Date.now()): void {
    if (this.see(key, now)) this.lastSeen.delete(key);
  }
}
