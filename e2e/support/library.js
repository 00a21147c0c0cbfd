import { expect } from '@playwright/test';

import { joinDetails } from '../../mobile/src/lib/format';
import { formatMaterialTitle, formatMaterialType } from '../../mobile/src/lib/materials';

export async function openLibraryTab(phone, label) {
  await phone.openTab('Library');
  await phone.pressControl(label, 'tab');
}

export function getNoteEditor(phone) {
  return phone.getControl('Note text', 'textbox');
}

export async function typeNoteText(phone, text) {
  await getNoteEditor(phone).click();
  await phone.page.keyboard.insertText(text);
}

/** Picks the first result for `searchText` in the open picker. */
export async function pickMaterial(phone, searchText) {
  const picker = phone.page.getByRole('dialog');
  // The picker lists the previous results while it searches, so the row is located by name.
  const [material] = await phone.server.listMaterials({ q: searchText });
  const subtitle = joinDetails(formatMaterialType(material.type), material.sessionYear);
  const rowName = `${formatMaterialTitle(material)} ${subtitle}`;
  await picker.getByRole('tab', { name: 'Search' }).click();
  await phone.enterText('Search the catalogue', searchText);
  await picker.getByRole('button', { name: rowName }).first().click();
}

/** Writes a note from any tab and returns there. `link` is `{searchText, page}`. */
export async function createNote(phone, { title = '', text, link, isSticky = false }) {
  await phone.pressControl('Create');
  await phone.pressControl(isSticky ? /^Quick sticky/ : /^New note Private/);
  await typeNoteText(phone, text);
  await phone.enterText('Title', title);
  if (link) {
    await phone.pressControl('Link a material');
    await pickMaterial(phone, link.searchText);
    await phone.enterText('Page', String(link.page));
    await phone.pressControl('Save link');
  }
  await phone.pressControl('Done');
}

/** Creates a collection from the open Collections tab. */
export async function createCollection(phone, name) {
  await phone.pressControl('New collection');
  await phone.enterText('Collection name', name);
  await phone.pressControl('Create collection');
}

/** Presses a toolbar button, and waits for the focus to return to the editor. */
export async function toggleFormat(phone, label) {
  await phone.pressControl(label, 'checkbox');
  await expect(getNoteEditor(phone)).toBeFocused();
}
