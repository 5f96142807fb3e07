import { z } from 'zod';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const PHOTO_TOO_LARGE = { en: 'The photo is larger than 5 MB.', ar: 'حجم الصورة أكبر من 5 ميغابايت.' };
export const MAX_QUESTION_PHOTOS = 3;

const PHOTOS_PATH = '/api/photos/';

export const photoUrlOf = (id) => `${PHOTOS_PATH}${id}`;
export const photoIdOf = (url) => url.slice(PHOTOS_PATH.length);

/** Only the server's own photos, so that a post cannot make a reader's phone call another host. */
export const photoUrlSchema = z.templateLiteral([PHOTOS_PATH, z.uuid()]);
