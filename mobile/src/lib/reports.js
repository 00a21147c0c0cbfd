const POST_REASONS = [
  'Spam or advertising',
  'Insults or harassment',
  'Selling or leaking an exam',
  "Shares someone's private details",
];

/** What a student calls each target of a report, and the common reasons for reporting it. */
export const REPORT_TARGETS = {
  material: {
    noun: 'material',
    reasons: [
      'Wrong course, type or session',
      'Hard to read, or pages are missing',
      'Shared without permission',
      'Offensive, or not study material',
    ],
  },
  solution: {
    noun: 'solution',
    reasons: [
      'The answers are wrong',
      'Hard to read, or pages are missing',
      'Copied from an official key',
      'Offensive, or not study material',
    ],
  },
  request: { noun: 'request', reasons: POST_REASONS },
  reply: { noun: 'reply', reasons: POST_REASONS },
  user: {
    noun: 'student',
    reasons: [
      'Spam or scams',
      'Insults or harassment',
      'Pretending to be someone else',
      'An offensive name',
    ],
  },
};
