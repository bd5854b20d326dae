import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStrings } from '../localization';
import { useDialogs } from './useDialogs';

/** Asks before the screen closes while `hasChanges` is true, the back gesture included. */
export function useGuardedExit(hasChanges: boolean) {
  const navigation = useNavigation();
  const { editor } = useStrings();
  const { confirmDestructiveAction } = useDialogs();
  const hasExited = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    function closeScreen() {
      hasExited.current = true;
      navigation.dispatch(data.action);
    }

    if (hasExited.current) {
      closeScreen();
    } else {
      confirmDestructiveAction({
        title: editor.discardTitle,
        confirmLabel: editor.discard,
        cancelLabel: editor.keepEditing,
        onConfirm: closeScreen,
      });
    }
  });

  return {
    /** True while the screen is still visible during its closing transition. */
    isExiting: () => hasExited.current,
    exitWithoutAsking() {
      hasExited.current = true;
      navigation.goBack();
    },
  };
}
