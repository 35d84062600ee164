import { useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { nativeServices } from './services/native';

/** The app with the phone's own services, safe area and text size. */
export function PhoneApp({ apiUrl }: { apiUrl: string }) {
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={nativeServices} apiUrl={apiUrl} fontScale={fontScale} />
    </SafeAreaProvider>
  );
}
