export function ActivityCounter() {
  return null;
}
