import { api } from '@shared/api';
import { uploadPhoto } from '../photos/transfer';

/** Each photo goes in a call of its own, and one that is in `uploaded` is not sent again by a retry. */
async function uploadPictures(pictures, uploaded) {
  for (const [url, base64] of Object.entries(pictures)) {
    if (uploaded.has(url)) continue;
    await uploadPhoto(url, base64);
    uploaded.add(url);
  }
}

export async function sendPost({ section, id, isNew, fields, pictures, uploaded }) {
  try {
    await uploadPictures(pictures, uploaded);
    const created = isNew && (await api.post(`/${section}`, { ...fields, id })).status === 201;
    // After a lost answer the post exists already, and the user may have changed it since.
    if (!created) await api.patch(`/${section}/${id}`, fields);
  } catch (error) {
    if (error.code === 'photo_missing') uploaded.clear();
    throw error;
  }
}
