import { createSerial } from '@drug-directory/core/sync';
import { Refusal } from '../http/refusals.js';

const MAX_MEGAPIXELS = 25;
const STORED_SIDE = 1280;
const STORED_QUALITY = 55;
const DECODERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

const notAnImage = () =>
  new Refusal(422, 'not_an_image', {
    en: 'The file is not a whole JPEG, PNG or WebP image.',
    ar: 'الملف ليس صورة سليمة من نوع JPEG أو PNG أو WebP.',
  });

const tooManyPixels = () =>
  new Refusal(422, 'too_many_pixels', {
    en: `The image has more than ${MAX_MEGAPIXELS} megapixels.`,
    ar: `دقة الصورة أكبر من ${MAX_MEGAPIXELS} ميغابكسل.`,
  });

// Loaded at the first upload, since libvips slows the start and takes memory.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

let loading;
// One image at a time bounds the memory, and leaves threads for sign-ins.
const inTurn = createSerial();

async function toJpeg(sharp, bytes) {
  const image = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) throw tooManyPixels();
  return image
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: STORED_QUALITY, mozjpeg: true })
    .toBuffer();
}

/** The picture alone, upright and small, as a new JPEG. No metadata of the upload survives. */
export async function reencode(bytes) {
  const sharp = await (loading ??= loadSharp());
  return inTurn(() => toJpeg(sharp, bytes)).catch((error) => {
    throw error instanceof Refusal ? error : notAnImage();
  });
}
