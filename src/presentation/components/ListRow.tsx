import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { SeparatedText } from './SeparatedText';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A menu or settings row. */
export function ListRow({
  label,
  icon,
  description,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive,
  isDisabled,
}: Props) {
  const { isLargeText } = useTheme();
  const valueText = value ? (
    <Text
      color="textMuted"
      numberOfLines={isLargeText ? 2 : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Column style={styles.text}>
        <SeparatedText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </SeparatedText>
        {description ? (
          <SeparatedText variant="small" color="textMuted">
            {description}
          </SeparatedText>
        ) : null}
        {isLargeText && valueText}
        {isLargeText && trailing ? <Row>{trailing}</Row> : null}
      </Column>
      {!isLargeText && valueText}
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </>
  );
  const rowStyle = [styles.row, Boolean(description) && styles.describedRow];
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[rowStyle, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  describedRow: { paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs / 2 },
  value: { maxWidth: '50%' },
  disabled: { opacity: 0.45 },
});
