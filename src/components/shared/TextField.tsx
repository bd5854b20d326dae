import { use, useRef, useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
  type ViewInstance,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../localization';
import { radius, spacing, typography } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { FocusedFieldContext } from './ScrollContent';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  /** Shown opposite the label, such as "Optional" or a character count. */
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const { direction } = useLocale();
  const revealField = use(FocusedFieldContext);
  const containerRef = useRef<ViewInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const hasUrl = inputProps.inputMode === 'url' && Boolean(inputProps.value);

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    revealField(hasFocus ? containerRef.current : null);
  }

  return (
    <View
      ref={containerRef}
      style={styles.field}
      onLayout={() => isFocused && revealField(containerRef.current)}
    >
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        {...inputProps}
        style={[
          styles.input,
          styles[hasUrl ? 'ltr' : direction],
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {error && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    label: { flexShrink: 1 },
    input: {
      fontSize: typography.body.fontSize,
      minHeight: 46,
      paddingHorizontal: spacing.md,
      paddingVertical: 11,
      borderRadius: radius.control,
      borderWidth: 1.5,
      borderColor: colors.input,
      backgroundColor: colors.input,
      color: colors.text,
    },
    // Unlike Text, TextInput does not mirror its alignment with the layout.
    ltr: { textAlign: 'left' },
    rtl: { textAlign: 'right' },
    multiline: { minHeight: 84 },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    error: { flexDirection: 'row', gap: spacing.xs },
    errorText: { flex: 1 },
  }),
);
