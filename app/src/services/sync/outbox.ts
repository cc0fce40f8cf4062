import { combine, subjectKey, subjectOf, type Change, type QueuedChange, type Subject } from './changes';

/** The changes that the server has not confirmed, oldest first. Immutable: each step gives a new outbox. */
export class Outbox {
  private bySubject?: Map<string, QueuedChange[]>;

  private constructor(readonly entries: readonly QueuedChange[]) {}

  static of(entries: readonly QueuedChange[]): Outbox {
    return new Outbox([...entries].sort((a, b) => a.sequence - b.sequence));
  }

  get changes(): Change[] {
    return this.entries.map(({ change }) => change);
  }

  get consentChoices(): { granted: boolean; at: string }[] {
    return this.about({ kind: 'consent', id: '' }).flatMap(({ change }) =>
      change.type === 'setConsent' ? change : [],
    );
  }

  find(id: string): QueuedChange | undefined {
    return this.entries.find((entry) => entry.id === id);
  }

  about(subject: Subject): readonly QueuedChange[] {
    if (!this.bySubject) {
      this.bySubject = new Map();
      for (const entry of this.entries) {
        const key = subjectKey(subjectOf(entry.change));
        this.bySubject.set(key, [...(this.bySubject.get(key) ?? []), entry]);
      }
    }
    return this.bySubject.get(subjectKey(subject)) ?? [];
  }

  /** A change to a record whose last change was refused may be the cure, so the two are tried again as one. */
  add(changes: readonly Change[], newId: () => string): Outbox {
    const cured = new Set<string>();
    let sequence = this.entries.at(-1)?.sequence ?? 0;
    const added = changes.map((change) => {
      const refused = this.about(subjectOf(change)).find((entry) => entry.refusal);
      if (refused) cured.add(refused.id);
      return { id: newId(), sequence: ++sequence, change: refused ? combine(refused.change, change) : change };
    });
    return new Outbox([...this.entries.filter(({ id }) => !cured.has(id)), ...added]);
  }

  addFirst(changes: readonly Change[], idOf: (change: Change) => string): Outbox {
    const first = (this.entries[0]?.sequence ?? 0) - changes.length;
    const added = changes.map((change, index) => ({ id: idOf(change), sequence: first + index, change }));
    return new Outbox([...added, ...this.entries]);
  }

  /** Marks a change as refused, unless later changes to its record may cure it: then they are tried as one. */
  refuse(id: string, refusal: QueuedChange['refusal']): Outbox {
    const refused = this.find(id);
    if (!refused) return this;
    const together = this.about(subjectOf(refused.change));
    const last = together.at(-1) ?? refused;
    const replacement =
      together.length > 1
        ? { ...refused, id: last.id, change: together.map(({ change }) => change).reduce(combine) }
        : { ...refused, refusal };
    return this.map((entry) => (entry === refused ? replacement : together.includes(entry) ? undefined : entry));
  }

  remove(id: string): Outbox {
    return this.map((entry) => (entry.id === id ? undefined : entry));
  }

  /** Replaces each entry, or drops it where `revise` gives nothing. */
  map(revise: (entry: QueuedChange) => QueuedChange | undefined): Outbox {
    return new Outbox(this.entries.flatMap((entry) => revise(entry) ?? []));
  }

  /** The entries that `other` lacks, or has in another form. */
  notIn(other: Outbox): QueuedChange[] {
    const others = new Set(other.entries);
    return this.entries.filter((entry) => !others.has(entry));
  }
}
