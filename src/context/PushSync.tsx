export function PushSync(): null {
  return null;
}
