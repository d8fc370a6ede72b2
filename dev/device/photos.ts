import type { PhotoPickResult, Photos } from '@lunas/app';
import { deviceStore } from './deviceState';

/** The stand-in camera draws a specimen card. */
async function drawSpecimen(): Promise<PhotoPickResult> {
  const canvas = new OffscreenCanvas(1000, 750);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = '#6b5a48';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#f3d9dd';
  context.roundRect(100, 125, 800, 500, 35);
  context.fill();
  context.fillStyle = '#b9a3a8';
  context.fillRect(160, 275, 200, 275);
  for (const top of [290, 390, 490]) {
    context.fillRect(410, top, 400, 40);
  }
  context.fillStyle = '#333333';
  context.font = 'bold 75px sans-serif';
  context.fillText('SPECIMEN', 160, 230);
  return {
    status: 'picked',
    uri: URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg' })
    ),
  };
}

function chooseFile(): Promise<PhotoPickResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  return new Promise((resolve) => {
    function resolveSelection(): void {
      const file = input.files?.[0];
      resolve(
        file
          ? { status: 'picked', uri: URL.createObjectURL(file) }
          : { status: 'cancelled' }
      );
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const photos: Photos = {
  async pickPhoto(source) {
    const { deniesCamera, deniesGallery } = deviceStore.getState();
    if (source === 'camera') {
      return deniesCamera ? { status: 'denied' } : drawSpecimen();
    }
    return deniesGallery ? { status: 'denied' } : chooseFile();
  },

  async resizePhoto(uri, { maxEdge, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale)
    );
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },

  async deleteTemporaryPhoto(uri) {
    URL.revokeObjectURL(uri);
  },
};
