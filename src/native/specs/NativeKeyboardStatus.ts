import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to 'enabled', 'disabled' or 'unknown'. */
  getStatus(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeKeyboardStatus');
