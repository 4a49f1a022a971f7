import { crc32, deflateSync } from 'node:zlib';

/** An A4 PDF with one page per list of lines. The first line is the heading; lines have no parentheses. */
export function createSamplePdf(pages: string[][]): Buffer {
  const pageObjects = pages.flatMap(([heading, ...lines], index) => {
    const body = lines.map((line) => `(${line}) '`).join(' ');
    const content = `BT /F 22 Tf 64 760 Td (${heading}) Tj /F 13 Tf 0 -16 Td 24 TL ${body} ET`;
    return [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${5 + 2 * index} 0 R /Resources << /Font << /F 3 0 R >> >> >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ];
  });
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pageObjects,
  ];
  let text = '%PDF-1.4\n';
  let references = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    references += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + references + trailer, 'latin1');
}

const DRAWING_WIDTH = 800;
const DRAWING_HEIGHT = 600;

function getDrawingColor(x: number, y: number): number[] {
  const isInBox = (left: number, top: number, width: number, height: number) =>
    x >= left && x < left + width && y >= top && y < top + height;
  if (isInBox(340, 390, 60, 110)) return [133, 80, 40];
  if (isInBox(240, 330, 60, 60) || isInBox(430, 330, 60, 60)) return [156, 193, 255];
  if (isInBox(200, 290, 330, 210)) return [255, 240, 209];
  if (y < 290 && Math.abs(x - 365) < (y - 150) * 1.45) return [200, 80, 64];
  if (Math.hypot(x - 660, y - 120) < 64) return [240, 195, 91];
  return y > 470 + 16 * Math.sin(x / 70) ? [102, 180, 120] : [214, 234, 250];
}

function encodeUint32(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

function encodePngChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** A child's drawing of a house, as a PNG. */
export function createSampleDrawing(): Buffer {
  const rows = Array.from({ length: DRAWING_HEIGHT }, (_, y) =>
    // Each row starts with its filter type.
    Buffer.from([0, ...Array.from({ length: DRAWING_WIDTH }, (_pixel, x) => getDrawingColor(x, y)).flat()]),
  );
  const eightBitRgb = Buffer.from([8, 2, 0, 0, 0]);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    encodePngChunk('IHDR', Buffer.concat([encodeUint32(DRAWING_WIDTH, DRAWING_HEIGHT), eightBitRgb])),
    encodePngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}
