import { useQuery } from '@tanstack/react-query';
import { downloadPhoto } from './transfer';

/** A photo as a data URI. It stays in memory, and for this account only, since it may show a patient or a CV. */
export const usePhoto = (url, enabled) =>
  useQuery({ queryKey: [url], queryFn: () => downloadPhoto(url), enabled, staleTime: Infinity });
