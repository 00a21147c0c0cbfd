const COLLAPSED_STICKY_COUNT = 4;

function buildStickyRows(stickies, columnCount) {
  return Array.from({ length: Math.ceil(stickies.length / columnCount) }, (_, rowIndex) => {
    const rowStickies = stickies.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return { type: 'stickyRow', id: rowStickies[0].id, stickies: rowStickies };
  });
}

function buildStickySection(stickies, { columnCount, isExpanded, isSearchResult }) {
  const stickyCount = stickies.length;
  if (isSearchResult && stickyCount === 0) {
    return [];
  }
  const isCollapsible = !isSearchResult && stickyCount > COLLAPSED_STICKY_COUNT;
  const visibleCount = isCollapsible && !isExpanded ? COLLAPSED_STICKY_COUNT : stickyCount;
  const toggleItem = { type: 'stickyToggle', id: 'stickyToggle', stickyCount, isExpanded };
  return [
    { type: 'stickyHeader', id: 'stickyHeader' },
    ...buildStickyRows(stickies.slice(0, visibleCount), columnCount),
    ...(isCollapsible ? [toggleItem] : []),
  ];
}

function buildNoteSection(notes, { isSearchResult }) {
  if (notes.length === 0 && !isSearchResult) {
    return [{ type: 'emptyNotes', id: 'emptyNotes' }];
  }
  return notes.map((note, index) => ({
    type: 'note',
    id: note.id,
    note,
    isFirst: index === 0,
    isLast: index === notes.length - 1,
  }));
}

/**
 * Flattens the sticky grid and the note rows into the items of one virtualised list. `options` are
 * `{columnCount, isExpanded, isSearchResult}`. A search result omits an empty section.
 */
export function buildNoteListItems(notes, options) {
  const stickies = notes.filter((note) => note.isSticky);
  const regularNotes = notes.filter((note) => !note.isSticky);
  return [...buildStickySection(stickies, options), ...buildNoteSection(regularNotes, options)];
}
