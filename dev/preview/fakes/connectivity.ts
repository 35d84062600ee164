import type { Connectivity } from '../../../src/services/DeviceServices';
import { useDeviceState } from './deviceState';

function isConnected(): boolean {
  return navigator.onLine && !useDeviceState.getState().isOffline;
}

/** Follows both the browser's connection and the fake phone's Offline switch. */
export const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(isConnected());
    const controller = new AbortController();
    addEventListener('online', notifyListener, { signal: controller.signal });
    addEventListener('offline', notifyListener, { signal: controller.signal });
    const unsubscribe = useDeviceState.subscribe(notifyListener);
    notifyListener();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

/** Fails the app's API calls, which are `Request` objects, while the Offline switch is on. */
export function blockRequestsWhileOffline(): void {
  const browserFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
    input instanceof Request && useDeviceState.getState().isOffline
      ? Promise.reject(new TypeError('Network request failed: the preview is offline'))
      : browserFetch(input, init);
}
