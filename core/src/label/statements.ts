import type { Match } from './phrases';
import type { Token } from './tokens';

/** Where a word stands: in the list itself, in a "contains" statement, or in a "may contain" one. */
export type Statement = 'list' | 'contains' | 'precaution';

/** A "contains" statement names a few allergens. Anything longer is a list of ingredients. */
const LONGEST_DECLARATION = 24;

function sentenceStart(tokens: readonly Token[], index: number): number {
  let start = index;
  while (start > 0 && index - start < LONGEST_DECLARATION && !'.(:'.includes(tokens[start - 1]?.key ?? '.')) start -= 1;
  return start;
}

/** The statement that each token is part of. One ends with its sentence, or with the bracket that it began in. */
export function statementsOf(tokens: readonly Token[], cues: readonly Match[]): Statement[] {
  const statements: Statement[] = [];
  let current: Statement = 'list';
  let openedAt = 0;
  let depth = 0;
  let nextCue = 0;

  const open = (statement: Statement, at: number) => {
    current = statement;
    openedAt = at;
    depth = 0;
  };

  tokens.forEach(({ key }, index) => {
    for (let cue = cues[nextCue]; cue?.from === index; cue = cues[(nextCue += 1)]) {
      const insidePrecautionCue = current === 'precaution' && (index <= openedAt || depth > 0);
      if (cue.subject === 'precaution') open('precaution', cue.to);
      else if (cue.subject === 'precautionAfter') statements.fill('precaution', sentenceStart(tokens, index));
      else if (cue.subject === 'heading' && tokens[cue.to]?.key === ':' && current !== 'precaution')
        open('list', cue.to);
      else if (cue.subject === 'contains' && !insidePrecautionCue && current !== 'precaution') {
        // "Contains 2% or less of" goes on with the list.
        open(tokens[cue.to]?.kind === 'number' ? 'list' : 'contains', cue.to);
      } else if (cue.subject === 'heading' && tokens[cue.to]?.key === ':') open('list', cue.to);
      else if (cue.subject === 'contains' && !insidePrecautionCue && tokens[cue.to]?.key === ':')
        open('contains', cue.to);
    }

    if (key === '(') depth += 1;
    else if (key === ')') depth -= 1;
    const ranOn = current === 'contains' && index - openedAt > LONGEST_DECLARATION;
    if (depth < 0 || ranOn || (key === '.' && index > openedAt)) open('list', index);
    statements.push(current);
  });
  return statements;
}
