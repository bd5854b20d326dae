import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { deviceState, PHONE_SIZES, useValue } from '../previewState';

interface PhoneFrameProps {
  label: string;
  children: ReactNode;
}

export function usePhoneSize() {
  return PHONE_SIZES[useValue(deviceState).phoneSize];
}

export function PhoneFrame({ label, children }: PhoneFrameProps) {
  const { width, height, topInset, bottomInset } = usePhoneSize();
  return (
    <section
      aria-label={label}
      className={bottomInset > 0 ? 'phone rounded' : 'phone'}
      style={{ width, height }}
    >
      {children}
      <div aria-hidden className="status-bar" style={{ height: topInset }}>
        <span className="clock" />
        <span>
          <Ionicons name="cellular" size={15} color="white" />{' '}
          <Ionicons name="wifi" size={15} color="white" />{' '}
          <Ionicons name="battery-full" size={17} color="white" />
        </span>
      </div>
      {bottomInset > 0 && <div className="home-indicator" />}
    </section>
  );
}
