import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useIsOnline } from '../../data/api/connection';
import { useConfigQuery } from '../../data/queries/config';
import { useMeQuery } from '../../data/queries/me';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../store/session';
import { DraftCleanup } from '../components/DraftCleanup';
import { SheetHost } from '../components/SheetHost';
import { useIosAnnouncement } from '../hooks/useAnnouncement';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { useTheme } from '../theme';
import { SignedInStack, SignedOutStack } from './RootStack';

const VERIFICATION_STATE: InitialState = { routes: [{ name: 'Tabs' }, { name: 'Verification' }] };

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

/** Loads what every screen assumes, then shows the stack for the current session. */
export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const { hideSplash } = useServices();
  const navigationTheme = useNavigationTheme();
  const isSignedIn = useSession(state => state.session !== null);
  const isNewSession = useSession(state => state.isNewSession);
  const configQuery = useConfigQuery();
  const meQuery = useMeQuery({ isEnabled: isSignedIn });
  const me = meQuery.data;
  // Every screen in the stack has an offline banner, and it is announced once.
  useIosAnnouncement(useIsOnline() ? undefined : 'Offline');

  useEffect(() => {
    hideSplash();
  }, [hideSplash]);

  const missingQueries = (isSignedIn ? [configQuery, meQuery] : [configQuery]).filter(
    query => !query.data,
  );
  if (missingQueries.length > 0) {
    return <LaunchScreen queries={missingQueries} />;
  }

  const needsVerification = isNewSession && me?.verification === 'none' && me.role === 'member';
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={needsVerification ? VERIFICATION_STATE : initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>{me ? <SignedInStack user={me} /> : <SignedOutStack />}</SheetHost>
      {me && <DraftCleanup />}
    </NavigationContainer>
  );
}
