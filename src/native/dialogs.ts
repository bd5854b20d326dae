import { ActionSheetIOS, Alert } from 'react-native';
import type { DialogService } from '../services/dialogs';

export const dialogs: DialogService = {
  showAlert({ title, message, actions }) {
    Alert.alert(
      title,
      message,
      actions.map(({ label, style, onPress }) => ({
        text: label,
        style,
        onPress,
      })),
    );
  },

  showActionSheet({ title, message, actions }) {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: actions.map(action => action.label),
        cancelButtonIndex: actions.findIndex(({ style }) => style === 'cancel'),
      },
      index => actions[index]?.onPress?.(),
    );
  },
};
