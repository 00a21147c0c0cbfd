export const unavailableBilling = {};
