import { useMemo } from 'react';
import { useStrings } from '../localization';
import type { DialogAction } from '../services/dialogs';
import { useServices } from './useServices';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** The system's dialogs, with their standard buttons in the app's language. */
export function useDialogs() {
  const { dialogs } = useServices();
  const { common, errors } = useStrings();

  return useMemo(() => {
    function showMessage(title: string, message: string): void {
      dialogs.showAlert({ title, message, actions: [{ label: common.ok }] });
    }

    return {
      showMessage,
      showSaveError: () =>
        showMessage(errors.saveFailedTitle, errors.saveFailedBody),
      showOpenError: () =>
        showMessage(errors.openFailedTitle, errors.openFailedBody),

      confirmDestructiveAction(confirmation: Confirmation): void {
        const { title, message, confirmLabel, cancelLabel, onConfirm } =
          confirmation;
        dialogs.showAlert({
          title,
          message,
          actions: [
            { label: cancelLabel ?? common.cancel, style: 'cancel' },
            { label: confirmLabel, style: 'destructive', onPress: onConfirm },
          ],
        });
      },

      showChoices(title: string, choices: DialogAction[]): void {
        dialogs.showActionSheet({
          title,
          actions: [...choices, { label: common.cancel, style: 'cancel' }],
        });
      },
    };
  }, [dialogs, common, errors]);
}
