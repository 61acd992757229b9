import { endpoints, type EndpointName } from '@steady/domain/api/contract';
import { DEFAULT_TIMEOUT_MS } from '@steady/domain/api/endpoint';
import type { Clock } from '@steady/domain/time/clock';
import type { ApiResponse } from './server';

const ENDPOINT_NAMES_BY_PATH = Object.fromEntries(
  Object.entries(endpoints).map(([name, { path }]) => [path, name]),
);

export interface ApiCall {
  deviceName: string;
  accountId: string;
  endpoint: EndpointName;
  input: Record<string, unknown>;
  sentAt: number;
  /** Only the first use of either has an effect. */
  resolveResponse: (response: ApiResponse) => void;
  rejectRequest: () => void;
}

/** A request in flight to the server or, with `response`, to the client. */
export interface Packet {
  call: ApiCall;
  response?: ApiResponse;
  /** It stays in transit until this instant. */
  heldUntil: number;
}

export type SimulatedNetwork = ReturnType<typeof createSimulatedNetwork>;

/** Nothing moves until the simulation delivers it, so the seed alone decides the order. */
export function createSimulatedNetwork(
  clock: Clock,
  handleCall: (call: ApiCall) => Promise<ApiResponse>,
) {
  const packets = new Set<Packet>();
  const sentCalls: ApiCall[] = [];

  function sendRequest(deviceName: string, accountId: string, path: string, body: string) {
    return new Promise<Response>((resolve, reject) => {
      const call: ApiCall = {
        deviceName,
        accountId,
        endpoint: ENDPOINT_NAMES_BY_PATH[path] as EndpointName,
        input: JSON.parse(body) as ApiCall['input'],
        sentAt: clock.now(),
        // A real `Response` reads its body outside the microtask queue.
        resolveResponse: ({ status, body }) =>
          resolve({ status, text: () => Promise.resolve(body) } as Response),
        rejectRequest: () => reject(new TypeError('Network request failed')),
      };
      sentCalls.push(call);
      packets.add({ call, heldUntil: 0 });
    });
  }

  /** Resolves to the packet of the response, if `packet` is a request. */
  async function deliverPacket(packet: Packet): Promise<Packet | null> {
    const { call, response } = packet;
    packets.delete(packet);
    if (response) {
      call.resolveResponse(response);
      return null;
    }
    const reply = { call, response: await handleCall(call), heldUntil: 0 };
    packets.add(reply);
    return reply;
  }

  async function completeCall(packet: Packet): Promise<void> {
    const reply = await deliverPacket(packet);
    if (reply) await deliverPacket(reply);
  }

  function dropPacket(packet: Packet): void {
    packets.delete(packet);
    packet.call.rejectRequest();
  }

  /** Fails the matching calls. Their requests stay in transit. */
  function abandonCalls(matches: (call: ApiCall) => boolean): void {
    for (const packet of packets) {
      if (!matches(packet.call)) continue;
      packet.call.rejectRequest();
      if (packet.response) packets.delete(packet);
    }
  }

  return {
    packets,
    sentCalls,
    sendRequest,
    deliverPacket,
    completeCall,
    dropPacket,
    abandonCalls,
    listDeliverable: () => [...packets].filter(({ heldUntil }) => heldUntil <= clock.now()),
    applyTimeouts: () => abandonCalls(({ sentAt }) => clock.now() - sentAt > DEFAULT_TIMEOUT_MS),
  };
}
