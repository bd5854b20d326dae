export interface DialogAction {
  label: string;
  style?: 'cancel' | 'destructive';
  onPress?(): void;
}

export interface Dialog {
  title: string;
  message?: string;
  actions: DialogAction[];
}

export interface DialogService {
  showAlert(dialog: Dialog): void;
  showActionSheet(dialog: Dialog): void;
}
