// Joins the app's screenshots into labelled contact sheets.
// Usage: tsx tools/screenshots/contact-sheets.ts DIRECTORY [NAME_PREFIX]
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const CELL_WIDTH = 360;
const GAP = 12;
const LABEL_HEIGHT = 26;
const SHEET_DIRECTORY_NAME = 'sheets';

function drawLabel(fileName: string): Buffer {
  const text = `<text y="18" font-family="sans-serif" font-size="15" fill="white">${path.parse(fileName).name}</text>`;
  return Buffer.from(`<svg width="${CELL_WIDTH}" height="${LABEL_HEIGHT}">${text}</svg>`);
}

async function writeSheet(filePaths: string[], outputPath: string): Promise<void> {
  const cells = await Promise.all(
    filePaths.map(async (filePath) => ({
      filePath,
      ...(await sharp(filePath).resize(CELL_WIDTH).toBuffer({ resolveWithObject: true })),
    })),
  );
  const rowHeight = Math.max(...cells.map(({ info }) => info.height)) + LABEL_HEIGHT + GAP;
  const layers = cells.flatMap(({ filePath, data }, index) => {
    const left = GAP + (index % COLUMN_COUNT) * (CELL_WIDTH + GAP);
    const top = Math.floor(index / COLUMN_COUNT) * rowHeight;
    return [
      { input: drawLabel(filePath), left, top },
      { input: data, left, top: top + LABEL_HEIGHT },
    ];
  });
  const width = GAP + Math.min(cells.length, COLUMN_COUNT) * (CELL_WIDTH + GAP);
  const height = Math.ceil(cells.length / COLUMN_COUNT) * rowHeight;
  await sharp({ create: { width, height, channels: 3, background: '#4A4F5A' } })
    .composite(layers)
    .toFile(outputPath);
  console.log(outputPath);
}

const [rootDirectory = '.', namePrefix = ''] = process.argv.slice(2);
const sheetDirectory = path.join(rootDirectory, SHEET_DIRECTORY_NAME);
const cellCount = COLUMN_COUNT * ROW_COUNT;
mkdirSync(sheetDirectory, { recursive: true });

for (const variant of readdirSync(rootDirectory).filter((name) => name !== SHEET_DIRECTORY_NAME)) {
  const filePaths = readdirSync(path.join(rootDirectory, variant))
    .filter((fileName) => fileName.startsWith(namePrefix))
    .map((fileName) => path.join(rootDirectory, variant, fileName));
  for (let start = 0; start < filePaths.length; start += cellCount) {
    const sheetName = [variant, namePrefix, start / cellCount + 1].filter(Boolean).join('-');
    const outputPath = path.join(sheetDirectory, `${sheetName}.png`);
    await writeSheet(filePaths.slice(start, start + cellCount), outputPath);
  }
}
