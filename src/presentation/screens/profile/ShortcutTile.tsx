import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { SkeletonBlock } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme';

interface Props {
  icon: IconName;
  label: string;
  /** Undefined until the count is loaded. */
  summary: string | undefined;
  onPress(): void;
}

export function ShortcutTile({ icon, label, summary, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={!useTheme().isLargeText && styles.tile}>
      <Card style={styles.card}>
        <IconCircle icon={icon} />
        <Column>
          <Text variant="heading">{label}</Text>
          {summary === undefined ? (
            <SkeletonBlock width={56} height={12} style={styles.placeholder} />
          ) : (
            <Text variant="small" color="textMuted">
              {summary}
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
  placeholder: { marginVertical: 3 },
});
