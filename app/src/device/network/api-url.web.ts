/** The server serves the web app and the API on one address. */
export function getApiUrl(): string {
  return window.location.origin;
}
