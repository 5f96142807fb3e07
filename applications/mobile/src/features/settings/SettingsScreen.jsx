import {
  mdiAccountCancelOutline,
  mdiAccountOutline,
  mdiFileDocumentOutline,
  mdiInformationOutline,
  mdiLogin,
  mdiLogout,
  mdiPhoneOutline,
  mdiShieldAccountOutline,
  mdiShieldLockOutline,
  mdiStoreEditOutline,
} from '@mdi/js';
import { Button, confirm, Rows, Screen, Text } from '@shared/components';
import { signOut, useSession } from '@shared/session';
import Constants from 'expo-constants';
import { usePlanRow } from './account/PlanCard';
import { LanguageCard } from './LanguageCard';
import { useT } from './translations';

const PAGES = {
  contact: mdiPhoneOutline,
  disclaimer: mdiInformationOutline,
  privacy: mdiShieldLockOutline,
  terms: mdiFileDocumentOutline,
};

export function SettingsScreen() {
  const t = useT();
  const { user, paid } = useSession();
  const planRow = usePlanRow();
  const pageRows = Object.entries(PAGES).map(([page, icon]) => ({
    title: t(`${page}.title`),
    icon,
    href: `/settings/${page}`,
  }));

  async function askToSignOut() {
    const question = { title: t('signOutQuestion'), confirmLabel: t('signOut'), destructive: true };
    if (await confirm({ ...question, message: paid && t('signOutPaid') })) await signOut();
  }

  return (
    <Screen tab title={t('title')}>
      <Rows
        rows={[
          user
            ? {
                title: user.displayName,
                subtitle: t('account.title'),
                icon: mdiAccountOutline,
                href: '/settings/account',
              }
            : { title: t('signIn'), subtitle: t('signInHint'), icon: mdiLogin, href: '/sign-in' },
          { ...planRow, href: '/paywall' },
          user?.role === 'official' && { title: t('agency'), icon: mdiStoreEditOutline, href: '/agency' },
          user?.role === 'moderator' && { title: t('staff'), icon: mdiShieldAccountOutline, href: '/staff' },
          user && { title: t('blocked'), icon: mdiAccountCancelOutline, href: '/blocked' },
        ]}
      />
      <LanguageCard />
      <Rows rows={pageRows} />
      {user && <Button variant="danger" icon={mdiLogout} title={t('signOut')} onPress={askToSignOut} />}
      <Text variant="caption" tone="muted" align="center">
        {t('version', { version: Constants.expoConfig.version })}
      </Text>
    </Screen>
  );
}
