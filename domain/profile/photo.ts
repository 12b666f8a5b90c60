import * as z from 'zod/mini';

export const PHOTO_SIZE_PX = 512;
export const MAX_PHOTO_BASE64_LENGTH = 400_000;

export const photoSchema = z.object({ jpegBase64: z.string().check(z.maxLength(MAX_PHOTO_BASE64_LENGTH)) });

interface ImageSize {
  width: number;
  height: number;
}

/** Returns the largest centred square of an image. */
export function calculateSquareCrop({
  width,
  height,
}: ImageSize): ImageSize & { originX: number; originY: number } {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}
