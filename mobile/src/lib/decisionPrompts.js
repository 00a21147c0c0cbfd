// The text of each `ReasonSheet` that a moderator sees.

import { REPORT_TARGETS } from './reports';

const ILLEGIBLE_REASON = 'Too blurred or dark to read';
const INCOMPLETE_REASON = 'Pages are missing';

function buildRejectionPrompt(noun, reasons) {
  return {
    title: `Reject this ${noun}`,
    message: 'Whoever sent it reads your reason, and can correct it and send it again.',
    reasons: [ILLEGIBLE_REASON, INCOMPLETE_REASON, ...reasons],
    submitLabel: `Reject ${noun}`,
  };
}

function buildTakedownPrompt({ noun, reasons }, consequence) {
  return {
    title: `Take down this ${noun}`,
    message: `${consequence} This can't be undone.`,
    reasons,
    submitLabel: `Take down ${noun}`,
  };
}

/** Keyed by document kind. */
export const REJECTION_PROMPTS = {
  material: buildRejectionPrompt('upload', ['Already in the catalogue', 'Not study material']),
  solution: buildRejectionPrompt('solution', [
    "Doesn't answer the questions",
    'Copied from an official key',
  ]),
  key: buildRejectionPrompt('key', ['Belongs to another paper', 'Not supplied by the university']),
};

/** Keyed by document kind or report target type. */
export const TAKEDOWN_PROMPTS = {
  material: buildTakedownPrompt(
    {
      noun: 'material',
      reasons: [
        'Shared without permission',
        'Offensive, or not study material',
        'A better copy is in the catalogue',
      ],
    },
    "It leaves the catalogue and can't be uploaded again. Students keep their downloads and notes.",
  ),
  solution: buildTakedownPrompt(
    REPORT_TARGETS.solution,
    'It leaves the catalogue, and its author reads your reason.',
  ),
  key: buildTakedownPrompt(
    { noun: 'key', reasons: ['The answers are wrong', 'Withdrawn by the university'] },
    'Sales stop. Students who bought the key keep it.',
  ),
  request: buildTakedownPrompt(REPORT_TARGETS.request, 'The request and its replies are hidden.'),
  reply: buildTakedownPrompt(REPORT_TARGETS.reply, 'The reply is hidden from everyone.'),
  user: {
    title: 'Suspend this student',
    message:
      "They can't post or upload, and their posts are hidden, until a moderator reinstates them.",
    reasons: REPORT_TARGETS.user.reasons,
    submitLabel: 'Suspend student',
  },
};
