export function VideoPlayer(): null {
  return null;
}
