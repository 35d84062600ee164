import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

export interface StatusHeroProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  iconSize?: number;
}

/** A centered icon, title and explanation. */
export function StatusHero({ icon, tone, title, message, iconSize = 88 }: StatusHeroProps) {
  return (
    <Column gap="sm" align="center" style={styles.hero}>
      {icon && <IconCircle icon={icon} tone={tone} size={iconSize} />}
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
