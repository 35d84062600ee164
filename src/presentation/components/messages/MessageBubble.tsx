import { View } from 'react-native';

import { ERASED_MESSAGE_TEXT } from '../../../domain/messages';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../Text';

interface Props {
  /** Null for a message that account deletion erased. */
  body: string | null;
  senderName: string;
  isOutgoing: boolean;
  hasFailed?: boolean;
}

export function MessageBubble({ body, senderName, isOutgoing, hasFailed }: Props) {
  const styles = useStyles();
  const text = body ?? ERASED_MESSAGE_TEXT;
  return (
    <View
      accessible
      aria-label={`${senderName}: ${text}`}
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        hasFailed && styles.failed,
      ]}
    >
      <Text selectable color={body === null ? 'textMuted' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark, isLargeText }) => ({
  bubble: {
    maxWidth: isLargeText ? '92%' : '78%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: spacing.xs,
    backgroundColor: isDark ? colors.border : colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.outgoingBubble,
  },
  failed: { backgroundColor: colors.dangerSoft },
}));
