import { chosenMembers } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { useFamily } from '../hooks/data';

/** Who something is for. A whole family of three or more is not spelt out. */
export function useMemberNames(memberIds: readonly string[]): string {
  const { t } = useTranslation();
  const family = useFamily();
  const members = chosenMembers(family, memberIds);
  const isEveryone = members.length > 2 && members.length === family.profiles.length;
  return isEveryone ? t('wholeFamily') : members.map(({ name }) => name).join(', ');
}
