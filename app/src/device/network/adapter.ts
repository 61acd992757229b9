import { addNetworkStateListener } from 'expo-network';
import type { Network } from './types';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    openSocket: (url) => new WebSocket(url),
    onReconnect(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
