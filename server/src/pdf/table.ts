import { drawHeading, hasSpace } from './blocks';
import { drawLine, type Pdf } from './text';
import { COLORS, CONTENT, TEXT_STYLES, type TextStyle } from './theme';

const ROW_HEIGHT = 16;
const CELL_PADDING = 4;

export interface Table {
  title: string;
  /** The leading, left-aligned columns: each header with its width. */
  textColumns: Record<string, number>;
  /** The headers of the right-aligned columns, which share the remaining width. */
  amountColumns: string[];
  rows: string[][];
}

interface Column {
  header: string;
  x: number;
  align: 'left' | 'right';
}

function layOutColumns({ textColumns, amountColumns }: Table): Column[] {
  const columns: Column[] = [];
  let x = CONTENT.left + CELL_PADDING;
  for (const [header, width] of Object.entries(textColumns)) {
    columns.push({ header, x, align: 'left' });
    x += width;
  }
  const amountWidth = (CONTENT.right - CELL_PADDING - x) / amountColumns.length;
  for (const header of amountColumns) {
    x += amountWidth;
    columns.push({ header, x, align: 'right' });
  }
  return columns;
}

function drawRow(
  pdf: Pdf,
  columns: Column[],
  cells: string[],
  style: TextStyle
): void {
  const { y } = pdf;
  for (const [index, { x, align }] of columns.entries()) {
    drawLine(pdf, cells[index] ?? '', style, { x, y: y + 2.5, align });
  }
  pdf.y = y + ROW_HEIGHT;
}

/** Draws a striped table, and repeats its title and header on each new page. */
export function drawTable(pdf: Pdf, table: Table): void {
  const columns = layOutColumns(table);
  const headers = columns.map(({ header }) => header);
  drawHeading(pdf, table.title);
  drawRow(pdf, columns, headers, TEXT_STYLES.tableHeader);
  for (const [index, cells] of table.rows.entries()) {
    if (!hasSpace(pdf, ROW_HEIGHT)) {
      pdf.addPage();
      drawHeading(pdf, `${table.title}, continued`);
      drawRow(pdf, columns, headers, TEXT_STYLES.tableHeader);
    }
    if (index % 2 === 0) {
      pdf
        .rect(CONTENT.left, pdf.y, CONTENT.width, ROW_HEIGHT)
        .fill(COLORS.tint);
    }
    drawRow(pdf, columns, cells, TEXT_STYLES.tableCell);
  }
}
