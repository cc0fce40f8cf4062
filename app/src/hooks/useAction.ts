import { useRef, useState } from 'react';
import { wordError } from '../i18n/failureWording';

/** Runs a save or a call one at a time, and holds its progress and its worded failure for the screen to show. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: wordError(error) });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
