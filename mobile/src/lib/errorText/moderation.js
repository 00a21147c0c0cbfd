export const MODERATION_ERROR_TEXT = {
  already_decided: 'Another moderator already decided this.',
  moderation_item_not_found: 'This has left the queue. It was decided or deleted.',
  not_published: "The material isn't published, so this can't be done.",
  field_not_editable: "Those details can't be changed here.",
  material_has_answer_key: 'This has an official key, so it must stay a past question.',
  cannot_suspend_moderator: "A moderator can't be suspended. Ask support to remove the role first.",
  unknown_department: 'That department is no longer listed. Choose another.',
  invalid_level: 'Choose a level from the list.',
};
