// Copies the files that pdf.js loads at run time into the browser preview's public directory.

import { cpSync } from 'node:fs';

const PACKAGE_URL = import.meta.resolve('pdfjs-dist/package.json');
const OUTPUT_DIRECTORY_URL = new URL('../dev/public/pdfjs/', import.meta.url);

const SOURCE_PATH_BY_OUTPUT_PATH = {
  'pdf.worker.min.mjs': 'legacy/build/pdf.worker.min.mjs',
  standard_fonts: 'standard_fonts',
  wasm: 'wasm',
  cmaps: 'cmaps',
};

for (const [outputPath, sourcePath] of Object.entries(SOURCE_PATH_BY_OUTPUT_PATH)) {
  cpSync(new URL(sourcePath, PACKAGE_URL), new URL(outputPath, OUTPUT_DIRECTORY_URL), {
    recursive: true,
  });
}
