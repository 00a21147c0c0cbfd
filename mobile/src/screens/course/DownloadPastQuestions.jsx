export function DownloadPastQuestions() {
  return null;
}
