import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { SeparatedText } from './SeparatedText';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  photoUrl: string | null | undefined;
  title: string;
  subtitle?: string;
  /** A `StatusPill`. It moves under the text when space is short. */
  status?: ReactNode;
  /** A control beside the row, outside its pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

/** A listing, order or claim as a row with its thumbnail. Put it in a `RowGroup`. */
export function ItemRow({ photoUrl, title, subtitle, status, action, hasChevron, onPress }: Props) {
  const { isLargeText } = useTheme();
  const rowStyle = [styles.row, isLargeText && styles.stackedRow];
  const content = (
    <>
      <Photo uri={photoUrl} style={styles.photo} />
      <Column gap="xs" flex={isLargeText ? undefined : 1}>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? 3 : 2}>
          {title}
        </Text>
        <Row isWrapping style={styles.details}>
          {subtitle ? (
            <SeparatedText
              variant="small"
              color="textMuted"
              style={isLargeText ? styles.fullWidthSubtitle : styles.subtitle}
            >
              {subtitle}
            </SeparatedText>
          ) : null}
          {status}
        </Row>
      </Column>
      {hasChevron && (
        <View style={isLargeText && styles.cornerChevron}>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </View>
      )}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action ? <View style={isLargeText && styles.cornerAction}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  // Large text needs the row's full width, so it moves under the photo.
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  cornerAction: { position: 'absolute', top: spacing.md, right: 0 },
  cornerChevron: {
    position: 'absolute',
    top: spacing.md,
    right: 0,
    height: 60,
    justifyContent: 'center',
  },
  photo: { width: 60, height: 60, borderRadius: radii.thumbnail },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
  subtitle: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
  fullWidthSubtitle: { width: '100%' },
});
