import { mdiEmailOutline, mdiPhoneOutline, mdiWhatsapp } from '@mdi/js';
import { useServerInfo } from '@shared/api';
import { callLink, EmptyState, openLink, Rows, Screen, whatsAppLink } from '@shared/components';
import { useT } from '../translations';

const WAYS = [
  { setting: 'phone', label: 'call', icon: mdiPhoneOutline, link: callLink },
  { setting: 'whatsapp', label: 'whatsApp', icon: mdiWhatsapp, link: whatsAppLink },
  { setting: 'email', label: 'contact.email', icon: mdiEmailOutline, link: (address) => `mailto:${address}` },
];

export function ContactCard() {
  const t = useT();
  const { contact } = useServerInfo();
  const rows = WAYS.filter(({ setting }) => contact[setting]).map(({ setting, label, icon, link }) => ({
    title: t(label),
    subtitle: contact[setting],
    icon,
    onPress: () => openLink(link(contact[setting])),
  }));
  if (rows.length > 0) return <Rows rows={rows} />;
  return <EmptyState icon={mdiPhoneOutline} title={t('contact.none')} message={t('contact.noneHint')} />;
}

export function ContactScreen() {
  const t = useT();
  return (
    <Screen title={t('contact.title')}>
      <ContactCard />
    </Screen>
  );
}
