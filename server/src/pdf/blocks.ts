import { drawLine, drawParagraph, type Pdf } from './text';
import { COLORS, CONTENT, TEXT_STYLES } from './theme';

// Each block starts at `pdf.y` and leaves `pdf.y` below itself.

const LABEL_WIDTH = 170;
const SUMMARY_HEIGHT = 92;
const PADDING = 16;
const LINE_HEIGHT = 16;
/** A heading and the first lines under it. */
const MIN_SECTION_HEIGHT = 80;

export function hasSpace(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= CONTENT.bottom;
}

function ensureSpace(pdf: Pdf, height: number): void {
  if (!hasSpace(pdf, height)) {
    pdf.addPage();
  }
}

export function drawRule(pdf: Pdf, y: number): void {
  pdf.rect(CONTENT.left, y, CONTENT.width, 0.6).fill(COLORS.rule);
}

export function drawHeading(pdf: Pdf, title: string): void {
  pdf.y += PADDING;
  ensureSpace(pdf, MIN_SECTION_HEIGHT);
  const { y } = pdf;
  drawLine(pdf, title, TEXT_STYLES.heading, { x: CONTENT.left, y });
  drawRule(pdf, y + 20);
  pdf.y = y + 26;
}

/** Draws the card that holds a document's main figure. */
export function drawSummary(
  pdf: Pdf,
  { label, figure, caption }: { label: string; figure: string; caption: string }
): void {
  const { y } = pdf;
  const x = CONTENT.left + PADDING;
  pdf
    .roundedRect(CONTENT.left, y, CONTENT.width, SUMMARY_HEIGHT, 10)
    .fill(COLORS.tint);
  drawLine(pdf, label, TEXT_STYLES.label, { x, y: y + 13 });
  drawLine(pdf, figure, TEXT_STYLES.figure, { x, y: y + 27 });
  drawLine(pdf, caption, TEXT_STYLES.body, { x, y: y + 65 });
  pdf.y = y + SUMMARY_HEIGHT;
}

export function drawSection(
  pdf: Pdf,
  title: string,
  fields: [label: string, value: string][]
): void {
  drawHeading(pdf, title);
  for (const [label, value] of fields) {
    ensureSpace(pdf, LINE_HEIGHT);
    const { y } = pdf;
    drawLine(pdf, label, TEXT_STYLES.label, { x: CONTENT.left, y });
    drawParagraph(pdf, value, TEXT_STYLES.body, {
      x: CONTENT.left + LABEL_WIDTH,
      y,
      width: CONTENT.width - LABEL_WIDTH,
    });
    pdf.y += 3;
  }
}

export function drawNote(pdf: Pdf, text: string): void {
  ensureSpace(pdf, 3 * LINE_HEIGHT);
  const y = pdf.y + 6;
  drawParagraph(pdf, text, TEXT_STYLES.body, {
    x: CONTENT.left + 10,
    y,
    width: CONTENT.width - 10,
  });
  pdf.rect(CONTENT.left, y, 3, pdf.y - y).fill(COLORS.gold);
}
