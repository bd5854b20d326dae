import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import type { KeyboardSnapshot } from '../../src/store/snapshot';
import { appOutput, deviceState, useValue } from '../previewState';

interface KeyboardPictureProps {
  onInsert(text: string): void;
  onBackspace(): void;
}

/** Only shows keys and inserts messages. The real keyboard's logic is in ios/Shared. */
export function KeyboardPicture({
  onInsert,
  onBackspace,
}: KeyboardPictureProps) {
  const { isKeyboardEnabled } = useValue(deviceState);
  return (
    <div role="group" aria-label="Doorkey keyboard" className="keyboard">
      {isKeyboardEnabled ? (
        <AddressKeys onInsert={onInsert} />
      ) : (
        <Notice icon="settings" title="The Doorkey keyboard is turned off" />
      )}
      <div className="function-keys">
        <span aria-hidden className="key">
          <Ionicons name="globe-outline" size={22} color="inherit" />
        </span>
        <button className="key" onClick={() => onInsert('\n')}>
          Return
        </button>
        <button className="key" aria-label="Backspace" onClick={onBackspace}>
          <Ionicons name="backspace-outline" size={22} color="inherit" />
        </button>
      </div>
    </div>
  );
}

function AddressKeys({ onInsert }: Pick<KeyboardPictureProps, 'onInsert'>) {
  const { hasFullAccess } = useValue(deviceState);
  const { snapshotJson } = useValue(appOutput);
  const snapshot: KeyboardSnapshot | null = JSON.parse(snapshotJson ?? 'null');

  if (!hasFullAccess) {
    return (
      <Notice
        icon="lock-closed"
        title="Allow Full Access to read your addresses"
        detail="Settings › Apps › Doorkey › Keyboards"
      />
    );
  }
  if (!snapshot?.addresses.length) {
    return <Notice icon="add-circle" title="Open the app to add an address" />;
  }
  return (
    <div className="address-keys">
      {snapshot.addresses.map(({ id, label, unitNumber, message }) => (
        <button key={id} className="key" onClick={() => onInsert(message)}>
          <span aria-hidden className="tile">
            <Ionicons name="location" size={16} color="inherit" />
          </span>
          <strong dir="auto">{label}</strong>
          <small dir="auto">{unitNumber}</small>
        </button>
      ))}
    </div>
  );
}

interface NoticeProps {
  icon: ComponentProps<typeof Ionicons>['name'];
  title: string;
  detail?: string;
}

function Notice({ icon, title, detail }: NoticeProps) {
  return (
    <div className="keyboard-notice">
      <Ionicons aria-hidden name={icon} size={26} color="var(--primary)" />
      <strong>{title}</strong>
      {detail && <small>{detail}</small>}
    </div>
  );
}
