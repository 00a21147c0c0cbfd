export function AnswerKeyCard() {
  return null;
}
