import { MAX_COLLECTION_NAME_LENGTH } from '../collections';

export const LIBRARY_ERROR_TEXT = {
  empty_collection_name: 'Give the collection a name.',
  collection_name_too_long: `Keep the name to ${MAX_COLLECTION_NAME_LENGTH} characters or fewer.`,
  duplicate_collection_name: 'You already have a collection with this name.',
};
