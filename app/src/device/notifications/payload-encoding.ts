type NotificationData = Record<string, unknown>;

/** iOS stores `data` as `userInfo`, which takes property-list values. Null is not one. */
export function encodePayload(payload: NotificationData): NotificationData {
  return { payloadJson: JSON.stringify(payload) };
}

/** A remote push's `data` is not encoded, and is returned as it is. */
export function decodePayload(data: NotificationData | undefined): NotificationData | null {
  if (typeof data?.payloadJson !== 'string') return data ?? null;
  try {
    return JSON.parse(data.payloadJson) as NotificationData | null;
  } catch {
    return null;
  }
}
