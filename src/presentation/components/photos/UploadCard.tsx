import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isInvalid?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The dashed card that opens the photo picker. */
export function UploadCard({
  label,
  accessibilityLabel = label,
  icon = 'camera',
  isCompact,
  isBusy,
  isInvalid,
  onPress,
  style,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.card, isInvalid && styles.invalid, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={isCompact ? 22 : 30} color="primary" />
      )}
      <Text variant={isCompact ? 'photoLabel' : 'compactButton'} color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  invalid: { borderColor: colors.danger },
}));
