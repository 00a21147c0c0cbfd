const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Joins with a no-break space, so that a line never wraps between the two. */
function formatQuantity(amount, unit) {
  return `${amount}\u00a0${unit}`;
}

export function formatBytes(sizeBytes) {
  if (sizeBytes < 1000 * KILOBYTE) {
    return formatQuantity(Math.ceil(sizeBytes / KILOBYTE), 'KB');
  }
  const [unitBytes, unit] = sizeBytes < 1000 * MEGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  return formatQuantity(Number((sizeBytes / unitBytes).toFixed(1)), unit);
}

export function formatNaira(amount) {
  return `₦${amount.toLocaleString('en-GB')}`;
}

/** Formats as "1 page" or "4 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return formatQuantity(count, count === 1 ? singular : plural);
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
