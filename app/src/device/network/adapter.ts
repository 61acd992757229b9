import { addNetworkStateListener } from 'expo-network';
import { createReconnectFilter } from './reconnect-filter';
import type { Network } from './types';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    openSocket: (url) => new WebSocket(url),
    onReconnect(listener) {
      const subscription = addNetworkStateListener(createReconnectFilter(listener));
      return () => subscription.remove();
    },
  };
}
