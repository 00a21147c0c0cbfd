export const COMMUNITY_ERROR_TEXT = {
  too_many_open_requests: 'You have too many open requests. Close one, then ask again.',
  request_not_found: 'This request was removed, or you blocked the student who asked.',
  request_closed: 'This request is closed, so nothing more can be added.',
  not_request_author: 'Only the student who asked can do this.',
  no_linked_material: 'You can mark this fulfilled once a reply links a material.',
  idempotency_key_reused: "That couldn't be sent. Try again.",
  reply_not_found: 'This reply has been removed.',
  user_not_found: 'This account is no longer active.',
  cannot_block_self: "You can't block yourself.",
};
