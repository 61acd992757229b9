import { endpoints } from '@steady/domain/api/contract';

/**
 * Sends a client's calls of one endpoint through `handleRequest({ input, forward })`, which returns
 * the response or throws. Returns the function that ends the interception.
 */
export function interceptRequests({ device: { network } }, endpointName, handleRequest) {
  const { fetch: sendRequest } = network;
  network.fetch = async (url, init) => {
    const forward = () => sendRequest(url, init);
    if (!url.endsWith(endpoints[endpointName].path)) return forward();
    return handleRequest({ input: JSON.parse(init.body), forward });
  };
  return () => void (network.fetch = sendRequest);
}

/** Runs `work`, and resolves to the function that sends its calls of one endpoint again. */
export async function captureRequests(client, endpointName, work) {
  const forwarders = [];
  const stopIntercepting = interceptRequests(client, endpointName, ({ forward }) => {
    forwarders.push(forward);
    return forward();
  });
  await work();
  stopIntercepting();
  return async function repeatRequests() {
    for (const forward of forwarders) await forward();
  };
}
