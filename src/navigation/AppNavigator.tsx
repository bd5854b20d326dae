import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useAppSelector } from '../hooks/useStore';
import { useLocale } from '../localization';
import { AddressEditorScreen } from '../screens/AddressEditorScreen';
import { AddressListScreen } from '../screens/AddressListScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { KeyboardSetupScreen } from '../screens/KeyboardSetupScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useColors, useIsDark } from '../styles/theme';
import type { AppNavigation, RouteParams } from './routes';

const Stack = createStackNavigator<RouteParams>();

// The fade preset alone would replace the back swipe with a vertical one.
const REDUCED_MOTION_OPTIONS = {
  animation: 'fade',
  gestureDirection: 'horizontal',
} as const;

/** Connects VoiceOver's back gesture, which the stack does not handle. */
function renderScreenLayout({
  navigation,
  children,
}: {
  navigation: AppNavigation;
  children: ReactNode;
}) {
  return (
    <View
      style={styles.card}
      onAccessibilityEscape={() =>
        navigation.canGoBack() && navigation.goBack()
      }
    >
      {children}
    </View>
  );
}

export function AppNavigator() {
  const { direction, strings } = useLocale();
  const reduceMotion = useReduceMotion();
  const isOnboarded = useAppSelector(state => state.settings.onboardingDone);
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [background, baseTheme],
  );

  return (
    <NavigationContainer theme={theme} direction={direction}>
      <Stack.Navigator
        // Otherwise react-native-screens takes the status bar's style over from StatusBar.
        detachInactiveScreens={false}
        screenLayout={renderScreenLayout}
        screenOptions={{
          title: strings.common.appName,
          headerShown: false,
          cardStyle: styles.card,
          ...(reduceMotion && REDUCED_MOTION_OPTIONS),
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="AddressList" component={AddressListScreen} />
            <Stack.Screen
              name="AddressEditor"
              component={AddressEditorScreen}
            />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="KeyboardSetup"
              component={KeyboardSetupScreen}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
