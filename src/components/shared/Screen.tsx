import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useIsDark } from '../../styles/theme';

interface ScreenProps {
  /** Black in both appearances, for the camera and full-size photos. */
  isMedia?: boolean;
  children: ReactNode;
}

/** Keeps its children below the status bar and above the on-screen keyboard. */
export function Screen({ isMedia = false, children }: ScreenProps) {
  const colors = useColors();
  const hasDarkBackground = useIsDark() || isMedia;
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = isMedia ? colors.media : colors.background;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop, backgroundColor }]}
    >
      <StatusBar
        barStyle={hasDarkBackground ? 'light-content' : 'dark-content'}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
