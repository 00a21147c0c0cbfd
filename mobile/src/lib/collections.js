import { AppError } from './errors';

export const MAX_COLLECTION_NAME_LENGTH = 40;

// "ọ́" has no precomposed form, so its accent would otherwise count as a second character.
const CHARACTER_PATTERN = /.\p{M}?/gu;

/** Returns `text` as a collection stores it. Throws an `AppError` for a name that is not valid. */
export function parseCollectionName(text, otherCollections) {
  const name = text.normalize('NFC').trim().replace(/\s+/g, ' ');
  if (name === '') {
    throw new AppError('empty_collection_name', 'name must not be empty');
  }
  const characterCount = name.match(CHARACTER_PATTERN).length;
  if (characterCount > MAX_COLLECTION_NAME_LENGTH) {
    throw new AppError(
      'collection_name_too_long',
      `name must have at most ${MAX_COLLECTION_NAME_LENGTH} characters, got ${characterCount}`,
    );
  }
  if (otherCollections.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
    throw new AppError('duplicate_collection_name', `name must be unique, got '${name}'`);
  }
  return name;
}
