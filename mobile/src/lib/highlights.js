/** Splits `snippet` into `{text, isHighlighted}` parts. `highlights` count code points. */
export function splitSnippet({ snippet, highlights }) {
  const characters = Array.from(snippet);
  const offsets = [0, ...highlights.flatMap(({ start, end }) => [start, end]), characters.length];
  return offsets
    .slice(1)
    .map((end, index) => ({
      text: characters.slice(offsets[index], end).join(''),
      isHighlighted: index % 2 === 1,
    }))
    .filter(({ text }) => text !== '');
}
