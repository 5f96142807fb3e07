import { photoIdOf } from '@drug-directory/core/community';
import { api } from '@shared/api';
import { useQuery } from '@tanstack/react-query';

const dataUriOf = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

async function download(url) {
  // The client cannot read a refusal that arrives as a blob, and would take it for a lost connection.
  const { status, data } = await api.get(`/photos/${photoIdOf(url)}`, { responseType: 'blob', validateStatus: null });
  if (status !== 200) throw new Error(`The photo was refused with status ${status}.`);
  return dataUriOf(data);
}

/** A photo as a data URI. It stays in memory, and for this account only, since it may show a patient or a CV. */
export const usePhoto = (url, enabled) =>
  useQuery({ queryKey: [url], queryFn: () => download(url), enabled, staleTime: Infinity });
