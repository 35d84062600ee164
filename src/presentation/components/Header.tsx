import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** `close` is for a form that slides up. */
  leading?: 'back' | 'close';
  /** An `IconButton`. */
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, leading = 'back', trailing }: HeaderProps) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={leading === 'back' ? 'chevron-left' : 'x'}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={navigation.goBack}
      />
      <Text
        variant="headerTitle"
        role="heading"
        align="center"
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

/** The header of a tab. */
export function LargeHeader({ title, trailing }: Omit<HeaderProps, 'leading'>) {
  return (
    <Row style={styles.largeHeader}>
      <Text variant="display" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  largeHeader: { minHeight: 56, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
