import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useConfig } from '../../../data/queries/config';
import { countCharacters, normalizeText } from '../../../domain/text';
import { useDraft } from '../../../store/drafts';
import { Icon } from '../../components/Icon';
import { OfflineHint } from '../../components/Offline';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';

const CONTROL_SIZE = 48;
const COUNTER_THRESHOLD = 100;

interface Props {
  threadId: string;
  onSend(body: string): void;
}

/** The message field. Its text is kept on the phone until it is sent. */
export function Composer({ threadId, onSend }: Props) {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const { maxMessageLength } = useConfig().limits;
  const { getDraft, saveDraft, clearDraft } = useDraft<{ text: string }>(`message:${threadId}`);
  const [text, setText] = useState(() => getDraft()?.text ?? '');
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > maxMessageLength;
  const canSend = isOnline && characterCount > 0 && !isTooLong;

  function changeText(newText: string) {
    setText(newText);
    if (newText) {
      saveDraft({ text: newText });
    } else {
      clearDraft();
    }
  }

  function sendText() {
    // The draft is cleared synchronously, so a second tap before the next render sends nothing.
    if (getDraft()) {
      onSend(normalizeText(text));
      changeText('');
    }
  }

  return (
    <>
      <OfflineHint />
      {characterCount > maxMessageLength - COUNTER_THRESHOLD && (
        <Text variant="small" color={isTooLong ? 'danger' : 'textMuted'} align="right">
          {`${isTooLong ? 'Too long: ' : ''}${characterCount} / ${maxMessageLength}`}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <View style={[styles.box, isTooLong && styles.invalid]}>
          <TextInput
            aria-label="Message"
            placeholder={isLargeText ? 'Message' : 'Write a message'}
            multiline
            value={text}
            onChangeText={changeText}
            allowFontScaling={false}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.primary}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={sendText}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          <Icon name="arrow-up" color="onPrimary" />
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  box: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    maxHeight: 134,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
  },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.45 },
}));
