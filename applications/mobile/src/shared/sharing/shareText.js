import { toastError } from '@shared/components';
import { Share } from 'react-native';

/** Shares text, with a link to any `path` in the web app, which opens for people without the phone app too. */
export const shareText = (text, path) =>
  Share.share({ message: path ? `${text}\n${process.env.EXPO_PUBLIC_API_URL}${path}` : text }).catch(toastError);
