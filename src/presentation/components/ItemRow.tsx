import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Photo } from './Photo';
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
  onPress?(): void;
}

/** A listing, order or claim as a row with its thumbnail. Put it in a `RowGroup`. */
export function ItemRow({ photoUrl, title, subtitle, status, action, onPress }: Props) {
  const { isLargeText } = useTheme();
  const content = (
    <>
      <Photo uri={photoUrl} style={styles.photo} />
      <Row flex={1} isWrapping style={styles.details}>
        <Column style={isLargeText ? styles.fullWidthText : styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {status}
      </Row>
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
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
  photo: { width: 60, height: 60, borderRadius: radii.thumbnail },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
  fullWidthText: { width: '100%' },
});
