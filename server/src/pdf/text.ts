import { getFont, splitIntoRuns, type FontName } from './fonts';
import type { TextStyle } from './theme';

export type Pdf = PDFKit.PDFDocument;

/** Noto Sans's ascent, in ems. One value keeps mixed fonts on one baseline. */
const ASCENT = 1.069;

function applyStyle(pdf: Pdf, fontName: FontName, style: TextStyle): void {
  // pdfkit accepts a parsed fontkit font, which its type declarations omit.
  pdf.font(getFont(fontName) as unknown as Buffer);
  pdf.fontSize(style.size).fillColor(style.color);
}

/** Draws text in any supported script, wrapped to `width`. Leaves `pdf.y` below it. */
export function drawParagraph(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  { x, y, width }: { x: number; y: number; width: number }
): void {
  const runs = splitIntoRuns(
    text.replace(/\s+/g, ' '),
    style.isBold ? 'bold' : 'regular'
  );
  pdf.x = x;
  pdf.y = y;
  for (const run of runs) {
    applyStyle(pdf, run.fontName, style);
    pdf.text(run.text, {
      width,
      baseline: -ASCENT * style.size,
      continued: run !== runs.at(-1),
    });
  }
}

/** Draws one line of Latin text that starts at `x`, or ends there if right-aligned. */
export function drawLine(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  { x, y, align = 'left' }: { x: number; y: number; align?: 'left' | 'right' }
): void {
  applyStyle(pdf, style.isBold ? 'bold' : 'regular', style);
  const left = align === 'right' ? x - pdf.widthOfString(text) : x;
  pdf.text(text, left, y, { lineBreak: false });
}
