import { formatMoney, type Lender, type Profile } from '@lunas/core';
import { drawSection, drawSummary } from '../pdf/blocks';
import { renderPdf } from '../pdf/document';
import type { Receipt } from './receipt';
import { listBorrowerFields } from './wording';

export function renderReceipt(
  lender: Lender,
  profile: Profile,
  receipt: Receipt
): Promise<Buffer> {
  return renderPdf(
    { lender, title: 'Receipt', subtitle: receipt.reference },
    (pdf) => {
      drawSummary(pdf, {
        label: 'Amount received',
        figure: formatMoney(receipt.amount),
        caption: receipt.nextDue,
      });
      drawSection(pdf, 'Received from', listBorrowerFields(profile));
      for (const { title, fields } of receipt.sections) {
        drawSection(pdf, title, fields);
      }
    }
  );
}
