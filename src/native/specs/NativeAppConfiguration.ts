import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type AppConfiguration = {
  appGroupId: string;
  photoServerUrl: string;
  appVersion: string;
};

export interface Spec extends TurboModule {
  /** Returns the values that ios/Doorkey.xcconfig writes into Info.plist. */
  getConfiguration(): AppConfiguration;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppConfiguration');
