import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';

import type { DeviceServices } from '../../../src/services/DeviceServices';
import { options } from '../options';
import { AccountsSection } from './AccountsSection';
import { ClockSection } from './ClockSection';
import { usePanelStateQuery } from './devApi';
import { InboxSection } from './InboxSection';
import { PhoneSection } from './PhoneSection';
import { CourierSection, GatewaySection } from './ProviderSections';

// Below this width, preview.css gives the whole window to the app.
const MIN_WINDOW_WIDTH = 700;

// The app's Offline state is global to React Query, and must not pause the panel.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

interface Props {
  services: DeviceServices;
}

function PanelContent({ services }: Props) {
  const { data: state, isError } = usePanelStateQuery();
  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <h1>Sorella preview</h1>
        {isError ? (
          <p role="alert">The API at {options.apiUrl} does not answer.</p>
        ) : (
          <p>Payments, the courier, mail and the phone are simulated.</p>
        )}
      </header>
      <div className="columns">
        {state && (
          <div>
            <AccountsSection accounts={state.accounts} services={services} />
            <InboxSection lastCode={state.lastCode} mail={state.mail} />
          </div>
        )}
        <div>
          {state && (
            <>
              <GatewaySection state={state} />
              <CourierSection state={state} />
              <ClockSection time={state.time} />
            </>
          )}
          <PhoneSection />
        </div>
      </div>
    </aside>
  );
}

/** Controls the fake services. A phone-sized window has no panel and makes none of its requests. */
export function ControlPanel({ services }: Props) {
  return useWindowDimensions().width < MIN_WINDOW_WIDTH ? null : (
    <QueryClientProvider client={queryClient}>
      <PanelContent services={services} />
    </QueryClientProvider>
  );
}
