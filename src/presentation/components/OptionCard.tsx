import { View } from 'react-native';

import { createStylesHook, radii, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

/** A full-width radio button or checkbox. */
export function OptionCard({
  label,
  description,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}: Props) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {icon && !isLargeText && <Icon name={icon} color="primary" />}
      <Column flex={1}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
      <View
        style={[
          styles.indicator,
          role === 'checkbox' && styles.square,
          isSelected && styles.selectedIndicator,
        ]}
      >
        {isSelected &&
          (role === 'checkbox' ? (
            <Icon name="check" size={16} color="onPrimary" />
          ) : (
            <View style={styles.dot} />
          ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  square: { borderRadius: 7 },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
