import { StyleSheet } from 'react-native';

import { spacing, type Tone, useTheme } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

const LARGE_TEXT_ICON_SIZE = 48;

export interface StatusHeroProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  iconSize?: number;
}

/** A centered icon, title and explanation. */
export function StatusHero({ icon, tone, title, message, iconSize = 88 }: StatusHeroProps) {
  const { isLargeText } = useTheme();
  return (
    <Column gap="sm" align="center" style={styles.hero}>
      {icon && (
        <IconCircle icon={icon} tone={tone} size={isLargeText ? LARGE_TEXT_ICON_SIZE : iconSize} />
      )}
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.sm },
  title: { marginTop: spacing.xs },
});
