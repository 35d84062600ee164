import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value, as in a receipt. */
export function DetailRow({ label, value, isTotal }: Props) {
  return (
    <Row accessible justify="space-between" isWrapping style={styles.row}>
      <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text selectable variant={isTotal ? 'heading' : 'bodyStrong'} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.md }, value: { flexShrink: 1 } });
