import type { Match } from './phrases';
import type { Token } from './tokens';

/** Where a word stands: in the list itself, in a "contains" statement, or in a "may contain" one. */
export type Statement = 'list' | 'contains' | 'precaution';

/** A statement names a few allergens. Anything longer is a list of ingredients. */
const LONGEST_DECLARATION = 24;

function sentenceStart(tokens: readonly Token[], index: number): number {
  let start = index;
  while (index - start < LONGEST_DECLARATION && !'.(:'.includes(tokens[start - 1]?.key ?? '.')) start -= 1;
  return start;
}

function statementOpenedBy(cue: Match, next: Token | undefined, current: Statement): Statement | undefined {
  if (cue.subject === 'precaution') return 'precaution';
  if (cue.subject === 'heading' && next?.key === ':') return 'list';
  // "May contain cereals that contain gluten" is still one warning.
  if (cue.subject !== 'contains' || (current === 'precaution' && next?.key !== ':')) return undefined;
  // "Contains 2% or less of" goes on with the list.
  return next?.kind === 'number' ? 'list' : 'contains';
}

/** The statement that each token is part of. One ends with its sentence, or with the bracket that it began in. */
export function statementsOf(tokens: readonly Token[], cues: readonly Match[]): Statement[] {
  const statements: Statement[] = [];
  let open = { statement: 'list' as Statement, at: 0, depth: 0 };
  let depth = 0;
  let nextCue = 0;

  tokens.forEach(({ key }, index) => {
    for (let cue = cues[nextCue]; cue?.from === index; cue = cues[(nextCue += 1)]) {
      if (cue.subject === 'precautionAfter') statements.fill('precaution', sentenceStart(tokens, index));
      const isPartOfLastCue = open.statement === 'precaution' && index <= open.at;
      const statement = isPartOfLastCue ? undefined : statementOpenedBy(cue, tokens[cue.to], open.statement);
      if (statement) open = { statement, at: cue.to, depth };
    }

    if (key === '(') depth += 1;
    else if (key === ')' && depth > 0) depth -= 1;
    if (open.statement !== 'list') {
      const ranOn = open.statement === 'contains' && index - open.at > LONGEST_DECLARATION;
      if (ranOn || depth < open.depth || key === '.') open = { statement: 'list', at: index, depth };
    }
    statements.push(open.statement);
  });
  return statements;
}
