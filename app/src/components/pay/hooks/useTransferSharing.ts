import type { Cents, TransferInstructions } from '@lunas/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useServices } from '../../../runtime';

interface TransferSharing {
  setQrCodeRef: (svg: Svg | null) => void;
  /** Saving goes through the share sheet, which needs no photo-library permission. */
  saveQrCode: () => void;
  shareDetails: () => void;
  error: Error | null;
}

export function useTransferSharing(
  amount: Cents,
  instructions: TransferInstructions
): TransferSharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const qrCodeRef = useRef<Svg>(null);
  const share = useMutation({
    mutationFn: (openSheet: () => Promise<void>) => openSheet(),
  });

  return {
    error: share.error,
    setQrCodeRef(svg) {
      qrCodeRef.current = svg;
    },
    saveQrCode() {
      const fileName = t('pay.transfer.qrFile', instructions);
      qrCodeRef.current?.toDataURL((base64) =>
        share.mutate(() =>
          sharing.shareFile({ fileName, mediaType: 'image/png', base64 })
        )
      );
    },
    shareDetails() {
      const accountText = t('pay.transfer.shareText', {
        ...instructions,
        amount,
      });
      const text = instructions.payNowPayload
        ? `${accountText}\n${t('pay.transfer.shareUen', instructions)}`
        : accountText;
      share.mutate(() => sharing.shareText(text));
    },
  };
}
