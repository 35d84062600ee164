import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'dangerSecondary' | 'dangerText';

const VARIANT_APPEARANCES: Record<
  ButtonVariant,
  { background?: ColorName; foreground: ColorName }
> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerSecondary: { background: 'dangerSoft', foreground: 'danger' },
  dangerText: { foreground: 'danger' },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_APPEARANCES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        (size === 'compact' || !background) && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={size === 'compact' ? 'compactButton' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
