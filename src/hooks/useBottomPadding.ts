import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/metrics';

/** Keeps the end of a screen's content clear of the home indicator. */
export function useBottomPadding(): { paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return { paddingBottom: Math.max(bottom + spacing.sm, spacing.lg) };
}
