import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  /** `overlay` sits on a photo. */
  tone: Tone | 'overlay';
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps) {
  const { colors, isLargeText } = useTheme();
  const color = tone === 'overlay' ? 'onPhotoOverlay' : tone;
  const backgroundColor = tone === 'overlay' ? colors.photoOverlay : colors[`${tone}Soft`];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && (!isLargeText || tone === 'overlay') && <Icon name={icon} size={14} color={color} />}
      <Text
        variant={tone === 'overlay' ? 'photoLabel' : 'caption'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
