// Lengths are in points.

export const COLORS = {
  navy: '#14213d',
  gold: '#e0a82e',
  text: '#1a1a1a',
  muted: '#5c6370',
  rule: '#d9dce3',
  tint: '#f3f5f9',
};

export const PAGE = { width: 595.28, height: 841.89, margin: 40 }; // A4

export const CONTENT = {
  left: PAGE.margin,
  right: PAGE.width - PAGE.margin,
  width: PAGE.width - 2 * PAGE.margin,
  /** Leaves room for the footer. */
  bottom: PAGE.height - 60,
};

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
}

export const TEXT_STYLES = {
  figure: { size: 26, color: COLORS.navy, isBold: true },
  title: { size: 20, color: COLORS.navy, isBold: true },
  heading: { size: 12, color: COLORS.navy, isBold: true },
  body: { size: 10, color: COLORS.text },
  label: { size: 10, color: COLORS.muted },
  caption: { size: 8.5, color: COLORS.muted },
  tableHeader: { size: 8, color: COLORS.muted, isBold: true },
  tableCell: { size: 8, color: COLORS.text },
} satisfies Record<string, TextStyle>;
