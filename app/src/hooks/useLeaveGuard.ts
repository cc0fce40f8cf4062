import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../services/dialogs';

/** Asks before a screen with unsaved input closes. Call the returned function once it is saved, to leave freely. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
  };
}
