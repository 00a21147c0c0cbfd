export const DOCUMENT_ERROR_TEXT = {
  not_enough_space: "There isn't enough space on your phone. Free up some, then try again.",
  download_missing: 'This download is no longer on your phone. Connect to get it again.',
  file_damaged: "This file didn't open properly. Try again to get a fresh copy.",
  file_not_found: 'This file is no longer in the catalogue.',
  file_grant_required: 'This took too long to load. Try again.',
  answer_key_locked: 'Unlock this key to read it.',
  answer_key_not_found: 'This key is no longer available.',
};
