import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';

import { getErrorCode, getErrorMessage } from '../../data/api/ApiError';
import { useIsOnline } from '../../data/api/connection';
import { createStylesHook, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Column } from './Stack';
import { StatusHero, type StatusHeroProps } from './StatusHero';

interface Props extends StatusHeroProps {
  /** Drawn in place of `icon`. */
  illustration?: ReactNode;
  action?: { label: string; onPress(): void; isBusy?: boolean };
}

export function EmptyState({ illustration, icon, action, ...heroProps }: Props) {
  const styles = useStyles();
  // Large text needs the picture's space to keep the action on screen.
  const hasPicture = !useTheme().isLargeText || !action;
  return (
    <Column gap="md" align="center" style={styles.state}>
      {hasPicture && illustration}
      <StatusHero icon={hasPicture ? icon : undefined} {...heroProps} />
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

/** What a screen shows when it has no data, because of an error or because it is offline. */
export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  // The launch screen renders outside the navigator.
  const navigation = useContext(NavigationContext);
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title="You’re offline"
        message="This will load once you’re back online."
      />
    );
  }
  if (getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        icon="search-x"
        tone="neutral"
        title="We can’t find this"
        message={getErrorMessage(error)}
        action={navigation && { label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert"
      tone="danger"
      title="We couldn’t load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  state: {
    flexGrow: 1,
    paddingHorizontal: isLargeText ? 0 : spacing.lg,
    paddingTop: isLargeText ? spacing.sm : 80,
    paddingBottom: spacing.xxl,
  },
  button: { maxWidth: '100%', paddingHorizontal: isLargeText ? spacing.xl : spacing.xxl },
}));
