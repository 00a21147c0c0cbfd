export function PurchasesSection() {
  return null;
}
