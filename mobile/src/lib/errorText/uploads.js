import { MAX_PHOTO_COUNT } from '../uploads';

const TOO_LARGE_TEXT =
  "That's over the 25 MB limit. Choose a smaller PDF, or take photos of the pages instead.";
const INTERRUPTED_TEXT = 'The connection dropped before everything arrived. Try again.';
const STORAGE_TEXT = "Pastwise can't store files right now. Try again later.";

export const UPLOAD_ERROR_TEXT = {
  camera_permission_denied:
    "Pastwise isn't allowed to use the camera. You can still upload a PDF or pick from your gallery.",
  picker_failed: "Your phone couldn't open that. Try again, or add the pages another way.",
  photo_unreadable: "A photo couldn't be opened and was left out. Take or pick it again.",
  files_required: 'Add a PDF or photos of the pages first.',
  attachment_missing: 'A file you added is no longer on this phone. Remove it and add it again.',
  file_too_large: TOO_LARGE_TEXT,
  body_too_large: TOO_LARGE_TEXT,
  too_many_files: `One upload holds up to ${MAX_PHOTO_COUNT} photos. Send the rest as a second upload.`,
  too_many_pages: 'That PDF has more than 1,000 pages. Split it and send each part.',
  image_too_large: 'That picture is too big. Retake it at a lower camera resolution.',
  empty_file: 'That file is empty. Download or save it again, then choose the new copy.',
  damaged_file:
    'That file is damaged or only partly downloaded. Get it again, then choose the new copy.',
  file_processing_failed:
    "We couldn't read that file. Save it as a new PDF, or take photos of the pages.",
  pdf_password_required:
    'That PDF needs a password. Save a copy without one, or take photos of the pages.',
  office_document_not_supported:
    "That's a Word or Office file. Save it as a PDF, then choose the PDF.",
  heic_not_supported: 'That file is a photo, not a PDF. Remove it and pick it from your gallery.',
  unsupported_file_type: "That file isn't a PDF or a photo. Choose a PDF, or take photos.",
  mixed_files: 'Send either one PDF or photos, not both together.',
  duplicate_file: "Already in the catalogue. If you sent this file before, it's in My uploads.",
  file_taken_down: "Moderators took this file down, so it can't be sent again.",
  upload_limit_reached: "You've reached the limit of 100 uploads a day. Send this one tomorrow.",
  invalid_session_year: 'Choose the session from the list.',
  course_code_taken: 'A course with that code is already listed. Search for it by its code.',
  not_a_past_question: 'An official key can only be attached to a past question.',
  body_timeout: INTERRUPTED_TEXT,
  malformed_request: INTERRUPTED_TEXT,
  storage_full: STORAGE_TEXT,
  storage_unavailable: STORAGE_TEXT,
};
