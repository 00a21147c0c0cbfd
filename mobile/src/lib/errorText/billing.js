export const BILLING_ERROR_TEXT = {
  billing_unavailable: "Purchases aren't available in this version of Pastwise.",
  billing_failed: "We couldn't reach the store. Check your connection, then try again.",
  products_not_found: 'The store has nothing on sale for Pastwise right now. Try again later.',
  purchase_failed:
    "The store couldn't finish this purchase. Check your payment method, then try again.",
  purchase_not_granted: 'The store says that payment was cancelled, refunded or has expired.',
  purchase_owned_by_another_account:
    'That purchase belongs to another Pastwise account. Sign in with the email you used to buy it.',
  invalid_receipt:
    "The store doesn't recognise that purchase. If you were charged, contact support from your profile.",
  unknown_product:
    "We couldn't match that purchase to anything on sale. If you were charged, contact support from your profile.",
  test_purchase_not_allowed: "That was a test purchase, which this account can't use.",
  store_unavailable: "The store isn't answering right now. We'll keep checking for you.",
};
