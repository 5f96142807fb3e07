import { normalisePhone } from '@drug-directory/core/accounts';
import { mdiPhoneOutline, mdiWhatsapp } from '@mdi/js';
import { commonT, useCommonT } from '@shared/translations';
import { Linking } from 'react-native';
import { Chip } from './Chip';
import { View } from './elements';
import { toastError } from './Toast';

export const openLink = (url) => Linking.openURL(url).catch(() => toastError(commonT('cannotOpen')));

export const callLink = (number) => `tel:${number}`;

export const whatsAppLink = (number) => `https://wa.me/${number.slice(1)}`;

/** Call and WhatsApp, for text that is a phone number; nothing for other text. */
export function PhoneButtons({ phone }) {
  const t = useCommonT();
  const number = normalisePhone(phone);
  if (!number) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip icon={mdiPhoneOutline} label={t('call')} onPress={() => openLink(callLink(number))} />
      <Chip icon={mdiWhatsapp} label={t('whatsApp')} onPress={() => openLink(whatsAppLink(number))} />
    </View>
  );
}
