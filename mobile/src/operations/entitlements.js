export async function clearEntitlements() {}
