import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Runtime } from './runtime';
import { expireSession } from './sessionLifecycle';

/** Connects the network, the app's foreground state and session expiry to `runtime`. */
export function useRuntimeEvents(runtime: Runtime): void {
  useEffect(() => {
    const { api, network } = runtime.services;
    onlineManager.setEventListener((setOnline) =>
      network.subscribeToConnection(setOnline)
    );
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active')
      );
      return () => subscription.remove();
    });
    return api.subscribeToSessionExpiry(() => expireSession(runtime));
  }, [runtime]);
}
