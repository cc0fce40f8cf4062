import { wordError } from '../i18n/failureWording';
import { toast } from './toast';

/** For a step that has no form to show its failure in. */
export const orToast = (step: Promise<unknown>): Promise<unknown> =>
  step.catch((error: unknown) => toast(wordError(error)));
