import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../localization';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header does not scroll, so unlimited text would push the content off the screen.
const MAX_TITLE_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  variant?: 'home' | 'back' | 'close' | 'media';
  /** The controls at the trailing end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  children,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { common } = useStrings();
  return (
    <View style={styles.header}>
      {variant !== 'home' && (
        <IconButton
          icon={variant === 'back' ? 'chevron-back' : 'close'}
          label={variant === 'back' ? common.back : common.close}
          variant={variant === 'media' ? 'media' : 'card'}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={variant === 'home' ? 'largeTitle' : 'header'}
        color={variant === 'media' ? 'onMedia' : 'primary'}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
