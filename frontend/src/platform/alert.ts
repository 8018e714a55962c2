import { Alert } from 'react-native';
import type { Question } from './types';

/** Asks in the system's own dialog, which also shows above an open sheet. Null where there is none. */
export const askNatively: ((question: Question) => Promise<boolean>) | null = ({
  title,
  message,
  action,
  cancel = 'Cancel',
  destructive,
}) =>
  new Promise((answer) =>
    Alert.alert(title, message, [
      { text: cancel, style: 'cancel', onPress: () => answer(false) },
      { text: action, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
    ]),
  );
