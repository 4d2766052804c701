export function BillingPanel(): null {
  return null;
}
