import type { PhotoPickResult, Photos } from '@lunas/app';
import { deviceStore } from './deviceState';

/** The stand-in camera draws a 12-megapixel specimen card. */
async function drawSpecimen(): Promise<PhotoPickResult> {
  const canvas = new OffscreenCanvas(4000, 3000);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = '#6b5a48';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#f3d9dd';
  context.roundRect(400, 500, 3200, 2000, 140);
  context.fill();
  context.fillStyle = '#b9a3a8';
  context.fillRect(640, 1100, 800, 1100);
  for (const top of [1150, 1550, 1950]) {
    context.fillRect(1650, top, 1600, 160);
  }
  context.fillStyle = '#333333';
  context.font = 'bold 300px sans-serif';
  context.fillText('SPECIMEN', 640, 920);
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
