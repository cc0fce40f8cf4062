import type { Assessment, MemberVerdict } from '../verdict';

export const conflictsOf = (assessment: Assessment | undefined): MemberVerdict[] =>
  assessment?.verdicts.filter(({ level }) => level === 'conflict') ?? [];

export const memberIdsOf = (verdicts: readonly MemberVerdict[]): string[] => verdicts.map(({ member }) => member.id);
