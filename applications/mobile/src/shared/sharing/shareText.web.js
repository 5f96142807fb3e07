import { toast, toastError } from '@shared/components';
import { commonT } from '@shared/translations';

/** Desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text, path) {
  const message = path ? `${text}\n${location.origin}${path}` : text;
  try {
    if (navigator.share) return await navigator.share({ text: message });
    await navigator.clipboard.writeText(message);
    toast(commonT('copied'));
  } catch (error) {
    if (error.name !== 'AbortError') toastError(commonT('cannotShare'));
  }
}
