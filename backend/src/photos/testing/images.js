import sharp from 'sharp';

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#48aad9' } });

export const asUpload = (body) => ({ body, headers: { 'content-type': 'image/jpeg' } });

/** Uploads a small photo, and resolves to its URL. */
export const addPhoto = async (call, as) =>
  (await call('POST', '/photos', { as, ...asUpload(await plainImage().jpeg().toBuffer()) })).body.url;
