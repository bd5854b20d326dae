import { dialogState, useValue } from '../previewState';

/** Draws the alert and the action sheet that iOS draws on the phone. */
export function DialogLayer() {
  const { dialog, isSheet } = useValue(dialogState);
  if (!dialog) {
    return null;
  }
  return (
    <div className={isSheet ? 'dialog-layer sheet' : 'dialog-layer'}>
      <div role="alertdialog" aria-label={dialog.title} className="dialog">
        <header>
          <strong>{dialog.title}</strong>
          {dialog.message && <p>{dialog.message}</p>}
        </header>
        <footer>
          {dialog.actions.map(({ label, style, onPress }) => (
            <button
              key={label}
              className={style}
              onClick={() => {
                dialogState.update({ dialog: null });
                onPress?.();
              }}
            >
              {label}
            </button>
          ))}
        </footer>
      </div>
    </div>
  );
}
