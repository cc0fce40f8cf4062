import type { Category, Profile } from '@scanner/core/model';
import { create } from 'zustand';

/**
 * The Scan tab's choices. It lists who is left out, so that a new member is checked by default, and it is not stored,
 * so that nobody stays left out on the next visit to the shop.
 */
export const useScanChoices = create<{ category: Category; leftOutIds: string[] }>(() => ({
  category: 'food',
  leftOutIds: [],
}));

/** Never empty while there is a profile. */
export function useChosenMemberIds(profiles: readonly Profile[]): string[] {
  const leftOutIds = useScanChoices((choices) => choices.leftOutIds);
  const everyone = profiles.map(({ id }) => id);
  const chosen = everyone.filter((id) => !leftOutIds.includes(id));
  return chosen.length > 0 ? chosen : everyone;
}

export const chooseMembers = (profiles: readonly Profile[], memberIds: readonly string[]): void =>
  useScanChoices.setState({ leftOutIds: profiles.map(({ id }) => id).filter((id) => !memberIds.includes(id)) });
