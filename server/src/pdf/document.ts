import type { Lender } from '@lunas/core';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawRule } from './blocks';
import { drawLine, drawParagraph, type Pdf } from './text';
import { COLORS, CONTENT, PAGE, TEXT_STYLES } from './theme';

const LENDER_BLOCK_WIDTH = 340;

interface Letterhead {
  lender: Lender;
  title: string;
  subtitle: string;
}

function drawLetterhead(
  pdf: Pdf,
  { lender, title, subtitle }: Letterhead
): void {
  pdf.rect(0, 0, PAGE.width, 10).fill(COLORS.navy);
  pdf.rect(0, 10, PAGE.width, 2).fill(COLORS.gold);

  const top = PAGE.margin;
  const rightEdge = { x: CONTENT.right, align: 'right' } as const;
  drawLine(pdf, title, TEXT_STYLES.title, { ...rightEdge, y: top - 4 });
  drawLine(pdf, subtitle, TEXT_STYLES.label, { ...rightEdge, y: top + 24 });

  const block = { x: CONTENT.left, width: LENDER_BLOCK_WIDTH };
  drawParagraph(pdf, lender.name, TEXT_STYLES.heading, { ...block, y: top });
  const particulars = [
    `Moneylender's licence ${lender.licence} · UEN ${lender.uen}`,
    lender.address,
    lender.phone,
  ];
  for (const text of particulars) {
    drawParagraph(pdf, text, TEXT_STYLES.caption, { ...block, y: pdf.y + 1 });
  }
  pdf.y += 18;
}

function drawFooters(pdf: Pdf, documentName: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  const y = CONTENT.bottom + 20;
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    drawRule(pdf, y - 6);
    drawLine(pdf, documentName, TEXT_STYLES.caption, { x: CONTENT.left, y });
    drawLine(pdf, `Page ${index + 1} of ${pageCount}`, TEXT_STYLES.caption, {
      x: CONTENT.right,
      y,
      align: 'right',
    });
  }
}

/** Returns an A4 document with the lender's letterhead and numbered pages. */
export function renderPdf(
  letterhead: Letterhead,
  drawContent: (pdf: Pdf) => void
): Promise<Buffer> {
  const documentName = `${letterhead.title} ${letterhead.subtitle}`;
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: PAGE.margin,
    bufferPages: true,
    lang: 'en-SG',
    info: {
      Title: documentName,
      Author: letterhead.lender.name,
      Creator: 'Lunas',
    },
  });
  drawLetterhead(pdf, letterhead);
  drawContent(pdf);
  drawFooters(pdf, documentName);
  pdf.end();
  return buffer(pdf);
}
