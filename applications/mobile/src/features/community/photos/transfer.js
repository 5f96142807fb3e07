import { photoIdOf } from '@drug-directory/core/community';
import { api } from '@shared/api';

// A readable photo does not cross a 2G line in the 15 seconds that other calls get.
const timeout = 120_000;

const bytesOf = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

const dataUriOf = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const uploadPhoto = (url, base64) =>
  api.post('/photos', bytesOf(base64), {
    timeout,
    params: { id: photoIdOf(url) },
    headers: { 'Content-Type': 'image/jpeg' },
  });

/** Resolves to a data URI. */
export async function downloadPhoto(url) {
  // The client cannot read a refusal that arrives as a blob, and would take it for a lost connection.
  const options = { timeout, responseType: 'blob', validateStatus: null };
  const { status, data } = await api.get(`/photos/${photoIdOf(url)}`, options);
  if (status !== 200) throw new Error(`The photo was refused with status ${status}.`);
  return dataUriOf(data);
}
