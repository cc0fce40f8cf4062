import type { Mention } from '../label';
import type { Finding, Origin } from './types';

const MOST_CERTAIN_FIRST: Finding['presence'][] = ['contains', 'traces', 'gluten_free_oats', 'exempt', 'unspecified'];

const doubtOf = ({ presence }: Finding) => MOST_CERTAIN_FIRST.indexOf(presence);

/** The more certain of two findings, with the places of both if they agree. */
export function strongerOf(held: Finding | undefined, offered: Finding): Finding {
  if (!held || doubtOf(offered) < doubtOf(held)) return offered;
  if (held.presence !== offered.presence || offered.spans.length === 0) return held;
  return { ...held, spans: held.spans.concat(offered.spans) };
}

/** What one mention shows, given where it stands. Undefined for "gluten-free" and the like. */
export function findingOf({ presence, words, start, end }: Mention, origin: Origin): Finding | undefined {
  if (presence === 'denied') return undefined;
  if (origin === 'record' || origin === 'label') {
    return { presence, ingredient: words, spans: [{ text: origin, start, end }] };
  }
  // The database's allergen tag is the maker's own declaration, so no exemption softens it.
  const declared = origin === 'traceTag' ? 'traces' : presence === 'exempt' ? 'contains' : presence;
  return { presence: presence === 'unspecified' ? presence : declared, ingredient: words, spans: [] };
}
