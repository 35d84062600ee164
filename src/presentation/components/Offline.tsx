import { useIsOnline } from '../../data/api/connection';
import { createStylesHook } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text, type TextProps } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  return useIsOnline() ? null : (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="onBrand" />
      <Text variant="barLabel" color="onBrand">
        Offline
      </Text>
    </Row>
  );
}

/** Says why an action is disabled while offline. */
export function OfflineHint({ align = 'center' }: Pick<TextProps, 'align'>) {
  return useIsOnline() ? null : (
    <Text variant="small" color="textMuted" align={align}>
      Needs a connection.
    </Text>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  banner: { paddingVertical: 7, backgroundColor: isDark ? colors.border : colors.text },
}));
