import { conflictsOf } from '@scanner/core/journal';
import { assess, chosenMembers, type Assessment, type Family, type MemberVerdict } from '@scanner/core/verdict';
import type { CachedProduct } from '../../services/account';
import type { BasketLine } from './basket';

export interface Judged {
  product: CachedProduct;
  /** The chosen members who are still in the family, or else all of it. */
  memberIds: string[];
  /** Undefined until the product is identified. */
  assessment: Assessment | undefined;
  /** The members it is not for who must not have it, so that a green line never hides them. */
  notFor: MemberVerdict[];
}

/** A basket's line, judged for today's profiles. */
export type Item = BasketLine & Judged;

export function judge(product: CachedProduct, family: Family, chosenIds: string[]): Judged {
  const everyone = family.profiles.map(({ id }) => id);
  const memberIds = everyone.length > 0 ? chosenMembers(family, chosenIds).map(({ id }) => id) : chosenIds;
  const leftOut = everyone.filter((id) => !memberIds.includes(id));
  return {
    product,
    memberIds,
    assessment: assess(product, family, memberIds),
    notFor: leftOut.length > 0 ? conflictsOf(assess(product, family, leftOut)) : [],
  };
}

/** A key for each reason of a Conflict. Accepting one does not accept another that comes to light later. */
export const conflictKeys = ({ scanId, assessment }: Item): string[] =>
  conflictsOf(assessment).flatMap(({ member, reasons, aiFindings }) =>
    [
      ...reasons.filter(({ level }) => level === 'conflict').map(({ rule, subject }) => `${rule} ${subject}`),
      ...aiFindings.filter(({ level }) => level === 'conflict').map(({ ingredient }) => ingredient),
    ].map((reason) => `${scanId} ${member.id} ${reason}`),
  );

/** The items with a Conflict that the shopper has not answered. */
export const undecidedAmong = (items: readonly Item[], acceptedKeys: readonly string[]): Item[] =>
  items.filter((item) => conflictKeys(item).some((key) => !acceptedKeys.includes(key)));
