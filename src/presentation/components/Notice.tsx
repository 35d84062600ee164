import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
}

/** A tinted message. A `danger` notice is announced to screen readers. */
export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  const { colors, isLargeText } = useTheme();
  const backgroundColor = colors[`${tone}Soft`];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      {!isLargeText && <Icon name={icon} color={tone} />}
      <Column flex={1} justify="center" style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radii.card },
  content: { minHeight: 22, gap: spacing.xs / 2 },
});
