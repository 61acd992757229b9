export interface Push {
  /** The Expo push token. Null where the build cannot receive remote pushes. Rejects offline. */
  getToken: () => Promise<string | null>;
  /** Invalidates the token, so a signed-out device receives nothing even if the server has it. */
  unregister: () => Promise<void>;
}
