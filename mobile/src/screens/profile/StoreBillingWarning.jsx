export function StoreBillingWarning() {
  return null;
}
