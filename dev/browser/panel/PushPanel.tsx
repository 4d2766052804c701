export function PushPanel(): null {
  return null;
}
