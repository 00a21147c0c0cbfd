import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export const DEFAULT_UPLOAD_FIELDS = {
  courseCode: 'MTH 201',
  type: 'past_question',
  sessionYear: '2010/2011',
};

export const PREFILLED_UPLOAD_HREF = `/uploads/new?${new URLSearchParams(DEFAULT_UPLOAD_FIELDS)}`;

/** Returns the page and its content stream, which is the object after `objectNumber`. */
function buildPageObjects(objectNumber, text) {
  const content = `BT /F1 24 Tf 60 760 Td <${Buffer.from(text, 'latin1').toString('hex')}> Tj ET`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${objectNumber + 1} 0 R
      /Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

function serializePdf(objects, comment) {
  let body = `%PDF-1.4\n%${comment}\n`;
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  return Buffer.from(`${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`);
}

/** Returns a Playwright file payload whose bytes differ on every call. */
export function createPdf({ heading = 'Examination', pageCount = 2, paddingBytes = 0 } = {}) {
  const objectNumbers = Array.from({ length: pageCount }, (_, index) => 3 + 2 * index);
  const pageReferences = objectNumbers.map((objectNumber) => `${objectNumber} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pageCount} >>`,
    ...objectNumbers.flatMap((objectNumber, index) =>
      buildPageObjects(objectNumber, `${heading}, sheet ${index + 1}`),
    ),
  ];
  const buffer = serializePdf(objects, randomUUID() + ' '.repeat(paddingBytes));
  return { name: 'First semester exam.pdf', mimeType: 'application/pdf', buffer };
}

function drawPhoto({ heading, serialNumber, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = 'linen';
  context.fillRect(0, 0, width, height);
  context.scale(width / 600, width / 600);
  context.fillStyle = 'black';
  context.font = 'bold 40px serif';
  context.fillText(heading, 50, 90);
  context.font = '22px serif';
  context.fillText(serialNumber, 50, 130);
  for (let number = 1; number <= 9; number += 1) {
    context.fillText(`${number}. Solve y' + ${number}y = 0. [10 marks]`, 50, 140 + number * 64);
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Resolves with the payload of a unique JPEG, which the browser of `phone` draws. */
export async function createPhoto(phone, { heading = 'Exam', width = 2400, height = 3200 } = {}) {
  const options = { heading, serialNumber: randomUUID(), width, height };
  const buffer = Buffer.from(await phone.page.evaluate(drawPhoto, options), 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses the control that opens a picker, and selects `files` in it. */
export async function chooseFiles(phone, controlName, files) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl(controlName);
  await (await fileChooser).setFiles(files);
}

export async function sendForReview(phone) {
  await phone.pressControl('Send for review');
  await expect(phone.getText('Sent for review')).toBeVisible();
}

export async function listUploads(server, account) {
  return (await server.sendRequest('GET', '/me/uploads', { account })).items;
}

function postFile(server, path, account, { file = createPdf(), ...fields }) {
  return server.sendRequest('POST', path, { account, multipart: { ...fields, files: file } });
}

/** Creates a pending material. `fields` are those of the form, and may hold a `file`. */
export function uploadMaterial(server, account, fields) {
  return postFile(server, '/uploads', account, { ...DEFAULT_UPLOAD_FIELDS, ...fields });
}

/** `fields` hold `materialId` or `requestId`. */
export function uploadSolution(server, account, fields) {
  return postFile(server, '/solutions', account, fields);
}

/** `fields` hold `materialId`. */
export function uploadAnswerKey(server, moderatorAccount, fields) {
  return postFile(server, '/answer-keys', moderatorAccount, { priceNaira: 500, ...fields });
}

async function postDecision(server, path, data) {
  const account = await server.createAccount({ displayName: 'Ngozi Eze', role: 'moderator' });
  await server.sendRequest('POST', path, { account, data });
}

export function approveUpload(server, { id }) {
  return postDecision(server, `/moderation/${id}/approve`);
}

export function rejectUpload(server, { id }, reason) {
  return postDecision(server, `/moderation/${id}/reject`, { reason });
}

/** Uploads and approves a material, and returns its detail. */
export async function publishMaterial(server, account, fields) {
  const material = await uploadMaterial(server, account, fields);
  await approveUpload(server, material);
  return server.sendRequest('GET', `/materials/${material.id}`);
}
