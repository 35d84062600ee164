import { type PropsWithChildren, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '../../../services/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { hideSplash } = useServices();
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);
  return (
    <ScreenFrame>
      <EmptyState
        icon="life-buoy"
        title="Something went wrong"
        message="Your drafts and orders are safe."
        action={{ label: 'Back to Home', onPress: resetErrorBoundary }}
      />
    </ScreenFrame>
  );
}

/** Catches a render error and offers to mount the navigator again. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
