import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '../../services/DeviceServices';
import type { ApiClient } from './client';

const PROBE_INTERVAL_MS = 3000;

export interface ConnectionMonitor {
  /** Follows the device's connection until the returned function is called. */
  start(): () => void;
  /** Checks `/health`, and keeps checking until it answers. */
  probeServer(): void;
}

/** Keeps `onlineManager` online only while the device is connected and the API answers. */
export function createConnectionMonitor(
  connectivity: Connectivity,
  api: ApiClient,
): ConnectionMonitor {
  let isDeviceConnected = true;
  let isServerReachable = true;
  let isProbing = false;
  let isStarted = false;

  function publishState(): void {
    onlineManager.setOnline(isDeviceConnected && isServerReachable);
  }

  async function probeServer(): Promise<void> {
    if (isProbing || !isDeviceConnected || !isStarted) {
      return;
    }
    isProbing = true;
    if (AppState.currentState !== 'background') {
      isServerReachable = await api.GET('/health').then(
        () => true,
        () => false,
      );
    }
    isProbing = false;
    publishState();
    if (!isServerReachable) {
      setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  function start(): () => void {
    isStarted = true;
    const unsubscribe = connectivity.subscribe(isConnected => {
      isDeviceConnected = isConnected;
      publishState();
      if (!isServerReachable) {
        probeServer();
      }
    });
    return () => {
      isStarted = false;
      unsubscribe();
    };
  }

  return { start, probeServer };
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
