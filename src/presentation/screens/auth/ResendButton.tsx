import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** Counts down from when it is mounted. It reads the clock, because timers pause in the background. */
export function ResendButton(buttonProps: Props) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  return remainingSeconds > 0 ? (
    <Text color="textMuted" align="center" style={styles.countdown}>
      You can ask for a new code in {remainingSeconds} s
    </Text>
  ) : (
    <Button label="Send a new code" variant="text" {...buttonProps} />
  );
}

// As tall as the button that replaces it.
const styles = StyleSheet.create({ countdown: { paddingVertical: 11 } });
