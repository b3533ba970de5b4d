import sharp, { type Metadata, type Sharp } from 'sharp';
import { damagedPhoto, PhotoError } from './photo-error';

export const MAX_MEGAPIXELS = 110;
/** HEIC is decoded whole, in memory, so its limit is lower. */
const MAX_HEIC_MEGAPIXELS = 52;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'tiff', 'gif'];

// Every photo is read once, so libvips' cache would only hold on to memory.
sharp.cache(false);

const notAPhoto = (cause?: unknown) =>
  new PhotoError('unreadable', 'The file is not a readable JPEG, PNG, WebP or HEIC photo.', {
    cause,
  });

async function readHeader(photo: Buffer): Promise<Metadata> {
  try {
    return await sharp(photo, { limitInputPixels: false }).metadata();
  } catch (cause) {
    throw notAPhoto(cause);
  }
}

/** A HEIC is a chain of boxes that each start with their length. `mdat` holds the pixels. */
function lacksPixelData(heic: Buffer): boolean {
  let at = 0;
  while (at + 16 <= heic.length) {
    const stated = heic.readUInt32BE(at);
    const length = stated === 1 ? Number(heic.readBigUInt64BE(at + 8)) : stated;
    if (length === 0) return false;
    if (heic.toString('latin1', at + 4, at + 8) === 'mdat') return at + length > heic.length;
    at += length;
  }
  return true;
}

/** sharp reads a HEIC's header but not its pixels. The decoder applies the rotation. */
async function openHeic(photo: Buffer): Promise<Sharp> {
  // The decoder would leave missing tiles blank, without an error.
  if (lacksPixelData(photo)) throw damagedPhoto();
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: photo }).catch((cause: unknown) => {
    throw damagedPhoto(cause);
  });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/**
 * Opens a photo of any supported format, upright and in sRGB, going by its content.
 * Pixels are decoded later, when an output is asked for. Transparency is kept.
 */
export async function openUpright(photo: Buffer): Promise<Sharp> {
  const { format, compression, width, height } = await readHeader(photo);
  if (!PHOTO_FORMATS.includes(format)) throw notAPhoto();

  const isHeic = compression === 'hevc';
  const limit = isHeic ? MAX_HEIC_MEGAPIXELS : MAX_MEGAPIXELS;
  const megapixels = (width * height) / 1e6;
  if (megapixels > limit) {
    const message = `The photo has ${Math.ceil(megapixels)} megapixels. The limit is ${limit}.`;
    throw new PhotoError('too_large', message);
  }
  // Some phones write JPEGs that decode whole but raise warnings, so only errors refuse a file.
  const image = isHeic
    ? await openHeic(photo)
    : sharp(photo, { autoOrient: true, failOn: 'error' });
  return image.toColourspace('srgb');
}
