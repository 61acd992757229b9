export function LocationRecorder() {
  return null;
}
