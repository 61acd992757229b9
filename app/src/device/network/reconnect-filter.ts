interface NetworkState {
  type?: string;
  isConnected?: boolean;
  isInternetReachable?: boolean;
}

/**
 * Calls `onReconnect` for each connected state that differs from the previous state. Android also
 * reports every change of signal strength, and each reconnect reopens the socket and syncs.
 */
export function createReconnectFilter(onReconnect: () => void): (state: NetworkState) => void {
  let previousKey: string | null = null;
  return ({ type, isConnected, isInternetReachable }) => {
    const key = [type, isConnected, isInternetReachable].join();
    const hasChanged = key !== previousKey;
    previousKey = key;
    if (isConnected && hasChanged) onReconnect();
  };
}
