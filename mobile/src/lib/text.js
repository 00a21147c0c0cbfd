const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes case and diacritics, so that "yoruba" matches "Yorùbá". */
export function foldText(text) {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

function splitName(name) {
  return name.trim().split(/\s+/);
}

export function getFirstName(name) {
  return splitName(name)[0];
}

export function getInitials(name) {
  return splitName(name)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
