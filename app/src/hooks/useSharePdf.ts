import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useServices } from '../runtime';
import type { Api } from '../services/Api';

/** Downloads a PDF and opens the share sheet with it. */
export function useSharePdf(
  fileName: string,
  downloadPdf: (api: Api) => Promise<Uint8Array>
): UseMutationResult<void, Error, void> {
  const { api, sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const base64 = fromByteArray(await downloadPdf(api));
      await sharing.shareFile({
        fileName,
        mediaType: 'application/pdf',
        base64,
      });
    },
  });
}
