export const GENERAL_ERROR_TEXT = {
  network_error: "We couldn't reach Pastwise. Check your data or Wi-Fi, then try again.",
  timeout: 'The connection is too slow right now. Try again.',
  invalid_request: "Something you entered can't be used. Check it and try again.",
  invalid_cursor: 'This list has changed. Pull down to refresh it.',
  rate_limited: "You've done that many times in a short while. Wait a little, then try again.",
  save_failed: "This couldn't be saved on your phone. Free up some space, then try again.",
  material_not_found: 'This material is no longer in the catalogue.',
  solution_not_found: 'This solution is no longer in the catalogue.',
  course_not_found: 'This course is no longer in the catalogue.',
  unknown_course: "That course isn't in the catalogue. Choose one from the list.",
  invalid_course_code: 'Write the course code as letters and a number, such as CSC 201.',
};
