import { endpoints } from '@steady/domain/api/contract';

/**
 * Sends a client's calls of one endpoint through `handleRequest({ input, forwardRequest })`, which returns
 * the response or throws. Returns the function that ends the interception.
 */
export function interceptRequests({ device: { network } }, endpointName, handleRequest) {
  const { fetch: sendRequest } = network;
  network.fetch = async (url, init) => {
    const forwardRequest = () => sendRequest(url, init);
    if (!url.endsWith(endpoints[endpointName].path)) return forwardRequest();
    return handleRequest({ input: JSON.parse(init.body), forwardRequest });
  };
  return () => void (network.fetch = sendRequest);
}

/** Runs `work`, and resolves to the function that sends its calls of one endpoint again. */
export async function captureRequests(client, endpointName, work) {
  const forwarders = [];
  const stopIntercepting = interceptRequests(client, endpointName, ({ forwardRequest }) => {
    forwarders.push(forwardRequest);
    return forwardRequest();
  });
  await work();
  stopIntercepting();
  return async function repeatRequests() {
    for (const forwardRequest of forwarders) await forwardRequest();
  };
}
