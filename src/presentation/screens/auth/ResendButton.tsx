import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** Counts down from when it is mounted. It reads the clock, because timers pause in the background. */
export function ResendButton({ isDisabled, ...buttonProps }: Props) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="text"
      isDisabled={isDisabled || remainingSeconds > 0}
      {...buttonProps}
    />
  );
}
