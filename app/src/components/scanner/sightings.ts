/** A camera loses a code for a few frames while it refocuses, so only a longer gap counts as taking it away. */
const OUT_OF_VIEW_MS = 1500;

/** Turns a stream of camera frames into one read for each time that a product is held up. */
export class Sightings {
  private readonly lastSeen = new Map<string, number>();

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
