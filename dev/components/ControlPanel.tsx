import { useId } from 'react';
import { billingState, deviceState, useValue } from '../previewState';
import { STORE_BEHAVIORS, SUBSCRIPTIONS } from '../standIns/billingFake';

const SWITCHES = [
  ['isKeyboardEnabled', 'Keyboard enabled'],
  ['hasFullAccess', 'Full access'],
  ['isOffline', 'Offline'],
  ['isGalleryAllowed', 'Gallery allowed'],
] as const;

const CAMERA_STATES = {
  granted: 'Allowed',
  denied: 'Denied',
  restricted: 'Restricted',
  unavailable: 'Missing',
};

const PHONE_SIZE_LABELS = { '390×844': '390 × 844', '320×568': '320 × 568' };

export function ControlPanel() {
  const device = useValue(deviceState);
  const billing = useValue(billingState);
  return (
    <aside aria-label="Preview controls" className="panel">
      <h1>Doorkey preview</h1>
      <h2>Phone</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name} className="control">
          {label}
          <input
            type="checkbox"
            checked={device[name]}
            onChange={event =>
              deviceState.update({ [name]: event.target.checked })
            }
          />
        </label>
      ))}
      <Select
        label="Camera"
        options={CAMERA_STATES}
        value={device.cameraAccess}
        onChange={cameraAccess => deviceState.update({ cameraAccess })}
      />
      <Select
        label="Screen"
        options={PHONE_SIZE_LABELS}
        value={device.phoneSize}
        onChange={phoneSize => deviceState.update({ phoneSize })}
      />
      <h2>App Store</h2>
      <Select
        label="Store"
        options={STORE_BEHAVIORS}
        value={billing.behavior}
        onChange={behavior => billingState.update({ behavior })}
      />
      <Select
        label="Subscription"
        options={SUBSCRIPTIONS}
        value={billing.subscription}
        onChange={subscription => billingState.update({ subscription })}
      />
    </aside>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>) {
  const id = useId();
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}
