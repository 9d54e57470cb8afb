import { Alert } from 'react-native';

export const dialogs = {
  /** Resolves to true only if the user presses the button labelled `confirmLabel`. */
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive = false }) {
    return new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true)
        }
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  }
};
