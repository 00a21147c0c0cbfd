import { splitSnippet } from '../../src/lib/highlights';

it('counts highlight offsets in code points', () => {
  expect(splitSnippet({ snippet: '𝑥 tree.', highlights: [{ start: 2, end: 6 }] })).toEqual([
    { text: '𝑥 ', isHighlighted: false },
    { text: 'tree', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ]);
});
