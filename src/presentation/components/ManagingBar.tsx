import { createStylesHook, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Reminds staff whose shop they are acting for. Put it under the screen's header. */
export function ManagingBar({ shopName }: { shopName: string }) {
  const styles = useStyles();
  return (
    <Row gap="sm" justify="center" style={styles.bar}>
      <Icon name="hand-heart" size={16} color="primary" />
      <Text variant="barLabel" color="primary" numberOfLines={2} style={styles.label}>
        Managing {shopName}
      </Text>
    </Row>
  );
}

export function ManagingBarSkeleton() {
  const height = useTheme().typography.barLabel.lineHeight! + 2 * spacing.sm;
  return <Row style={[useStyles().bar, { height }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primarySoft,
  },
  label: { flexShrink: 1 },
}));
