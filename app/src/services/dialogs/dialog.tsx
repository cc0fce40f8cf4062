import { Alert } from 'react-native';
import type { Question } from './question';

export const ask = ({ title, message, confirm, cancel }: Question): Promise<boolean> =>
  new Promise((answer) => {
    Alert.alert(title, message, [
      { text: cancel, style: 'cancel', onPress: () => answer(false) },
      { text: confirm, style: 'destructive', onPress: () => answer(true) },
    ]);
  });

/** A phone draws its own dialog. */
export const DialogHost = (): React.ReactNode => null;
