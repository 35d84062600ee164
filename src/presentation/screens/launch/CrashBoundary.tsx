import { onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { getCacheStorageKey } from '../../../data/queries/persistence';
import { useServices } from '../../../services/ServicesContext';
import { useSession } from '../../../store/session';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { Column } from '../../components/Stack';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { hideSplash } = useServices();
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);
  return (
    <ScreenFrame>
      <Column flex={1} justify="center">
        <EmptyState
          icon="life-buoy"
          title="Something went wrong"
          message="Your drafts and orders are safe."
          action={{ label: 'Back to Home', onPress: resetErrorBoundary }}
        />
      </Column>
    </ScreenFrame>
  );
}

/** Catches a render error and offers to mount the navigator again. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { keyValueStorage } = useServices();
  const userId = useSession(state => state.session?.userId ?? null);

  // A cached response that caused the error would cause it again. Offline, it cannot be replaced.
  function discardCache() {
    if (onlineManager.isOnline()) {
      keyValueStorage.removeItem(getCacheStorageKey(userId));
    }
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={discardCache}>
      {children}
    </ErrorBoundary>
  );
}
