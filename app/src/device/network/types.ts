export interface Network {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => WebSocket;
  /** A hint to retry now. Only a real request shows whether the server can be reached. */
  onReconnect: (listener: () => void) => () => void;
}
