import { MAX_PHOTO_BYTES } from '@lunas/core';
import sharp from 'sharp';
import { ApiError, createValidationError } from '../errors';

/** 1.5 MiB, which admits either reading of "1.5 MB". */
export const MAX_UPLOAD_BYTES = 1.5 * 1024 * 1024;

const MAX_MEGAPIXELS = 25;
const MAX_STORED_EDGE_PIXELS = 2400;
const JPEG_QUALITIES = [85, 65, 45, 25];

const FILE_SIGNATURES = [
  Buffer.from('ffd8ff', 'hex'), // JPEG
  Buffer.from('89504e470d0a1a0a', 'hex'), // PNG
];

// Each photo is processed once, so libvips's cache would only hold memory.
sharp.cache(false);

function createInvalidPhotoError(): ApiError {
  return createValidationError({
    file: `Must be a complete JPEG or PNG image of at most ${MAX_MEGAPIXELS} megapixels`,
  });
}

/** Keeps uploads away from sharp's other decoders, such as SVG and TIFF. */
function hasAllowedSignature(upload: Buffer): boolean {
  return FILE_SIGNATURES.some((signature) =>
    upload.subarray(0, signature.length).equals(signature)
  );
}

function encodeJpeg(upload: Buffer, quality: number): Promise<Buffer> {
  const image = sharp(upload, {
    limitInputPixels: MAX_MEGAPIXELS * 1_000_000,
    // The default also rejects the harmless warnings of some cameras' files.
    failOn: 'error',
  })
    .autoOrient()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' });
  // Optimized coding would hold the whole image in memory.
  return image.jpeg({ quality, optimiseCoding: false }).toBuffer();
}

/** Returns an upright JPEG of at most `MAX_PHOTO_BYTES`, without metadata. */
export async function normalizePhoto(upload: Buffer): Promise<Buffer> {
  if (!hasAllowedSignature(upload)) {
    throw createInvalidPhotoError();
  }
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await encodeJpeg(upload, quality).catch(() => {
      throw createInvalidPhotoError();
    });
    if (jpeg.length <= MAX_PHOTO_BYTES) {
      return jpeg;
    }
  }
  throw new ApiError(
    'too_large',
    `The image does not compress to ${MAX_PHOTO_BYTES} bytes`
  );
}
