import { Alert } from 'react-native';

import type { Dialogs } from '../services/system-services';

export function createDialogs(): Dialogs {
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
