import { View } from 'react-native';

import { ERASED_MESSAGE_TEXT, formatInboxTime } from '../../../domain/messages';
import { normalizeLine } from '../../../domain/text';
import type { Schemas } from '../../../types/api';
import { Avatar } from '../../components/Avatar';
import { Photo } from '../../components/Photo';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../../theme';

interface Props {
  thread: Schemas['ThreadSummary'];
  onPress(): void;
}

export function InboxRow({ thread, onPress }: Props) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { counterpartName, listing, lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const text = normalizeLine(lastMessage.body ?? ERASED_MESSAGE_TEXT);
  const preview = lastMessage.isMine ? `You: ${text}` : text;
  const time = formatInboxTime(lastMessage.sentAt);
  const labelParts = [counterpartName, listing.title, isUnread && `${unreadCount} unread`];
  const timeText = (
    <Text variant={isUnread ? 'label' : 'small'} color={isUnread ? 'primary' : 'textMuted'}>
      {time}
    </Text>
  );
  return (
    <Touchable
      aria-label={[...labelParts, preview, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && (
        <View>
          <Photo uri={listing.thumbnailUrl} style={styles.photo} />
          <View style={styles.avatar}>
            <Avatar name={counterpartName} size={24} />
          </View>
        </View>
      )}
      <Column flex={1}>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {counterpartName}
          </Text>
          {!isLargeText && timeText}
        </Row>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {listing.title}
        </Text>
        <Row gap="sm">
          <Text
            variant={isUnread ? 'bodyStrong' : 'body'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </Text>
          {isUnread && (
            <View style={styles.badge}>
              <Text variant="tabLabel" color="onBrand">
                {unreadCount > 99 ? '99+' : unreadCount}
              </Text>
            </View>
          )}
        </Row>
        {isLargeText && timeText}
      </Column>
    </Touchable>
  );
}

export function InboxSkeleton() {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Skeleton gap={sizes.listGap}>
      {Array.from({ length: 5 }, (_, index) => (
        <View key={index} style={styles.row}>
          {!isLargeText && <SkeletonBlock style={styles.photo} />}
          <Column flex={1}>
            <SkeletonLine width="40%" />
            <SkeletonLine variant="small" width="55%" />
            <SkeletonLine width="85%" />
            {isLargeText && <SkeletonLine variant="small" width="35%" />}
          </Column>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  photo: { width: 60, height: 60, borderRadius: radii.thumbnail },
  avatar: {
    position: 'absolute',
    right: -7,
    bottom: -5,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
