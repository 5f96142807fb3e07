import { photoIdOf } from '@drug-directory/core/community';
import { api } from '@shared/api';

const bytesOf = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** Each photo goes in a call of its own, and one that is in `uploaded` is not sent again by a retry. */
async function uploadPictures(pictures, uploaded) {
  for (const [url, base64] of Object.entries(pictures)) {
    if (uploaded.has(url)) continue;
    await api.post('/photos', bytesOf(base64), {
      params: { id: photoIdOf(url) },
      headers: { 'Content-Type': 'image/jpeg' },
    });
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
