import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value, as in a receipt. */
export function DetailRow({ label, value, isTotal }: Props) {
  const { isLargeText } = useTheme();
  const Layout = isLargeText ? Column : Row;
  return (
    <Layout accessible justify="space-between" style={!isLargeText && styles.row}>
      <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text selectable variant={isTotal ? 'heading' : 'bodyStrong'} style={styles.value}>
        {value}
      </Text>
    </Layout>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.md },
  value: { flexShrink: 1 },
});
