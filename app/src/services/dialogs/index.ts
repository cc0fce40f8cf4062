import { t } from 'i18next';
import { ask } from './dialog';
import type { Question } from './question';

export { DialogHost } from './dialog';

/** Asks before a step that cannot be undone. True means go ahead. */
export const confirmStep = (question: Omit<Question, 'cancel'>): Promise<boolean> =>
  ask({ ...question, cancel: t('cancel') });

export const confirmDiscard = (): Promise<boolean> =>
  ask({
    title: t('discard.title'),
    message: t('discard.message'),
    confirm: t('discard.confirm'),
    cancel: t('discard.keep'),
  });
