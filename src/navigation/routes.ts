import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

export type RouteParams = {
  Onboarding: undefined;
  AddressList: undefined;
  /** Without `addressId` it creates an address. The camera returns `capturedUri`. */
  AddressEditor: { addressId?: string; capturedUri?: string };
  Camera: undefined;
  PhotoViewer: { localUri: string; position: number };
  KeyboardSetup: undefined;
  Paywall: { onSuccess: 'openEditor' | 'goBack' };
  Settings: undefined;
};

export type AppNavigation = StackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  Name
>;
