import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { SkeletonLine } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme';

interface Props<Data> {
  icon: IconName;
  label: string;
  query: UseQueryResult<Data>;
  summarize(data: Data): string;
  /** Replaces the summary when `query` has failed or is offline. */
  description: string;
  onPress(): void;
}

export function ShortcutTile<Data>({
  icon,
  label,
  query,
  summarize,
  description,
  onPress,
}: Props<Data>) {
  return (
    <Touchable onPress={onPress} style={!useTheme().isLargeText && styles.tile}>
      <Card style={styles.card}>
        <IconCircle icon={icon} />
        <Column>
          <Text variant="heading">{label}</Text>
          {query.isLoading ? (
            <View role="progressbar" aria-label="Loading">
              <SkeletonLine variant="small" width={56} />
            </View>
          ) : (
            <Text variant="small" color="textMuted">
              {query.data === undefined ? description : summarize(query.data)}
            </Text>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1 },
});
