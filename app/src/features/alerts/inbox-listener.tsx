export function InboxListener() {
  return null;
}
