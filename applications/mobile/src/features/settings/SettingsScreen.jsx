import { Button, Screen } from '@shared/components';
import { signOut, useSession } from '@shared/session';
import { router } from 'expo-router';
import { LanguageCard } from './LanguageCard';
import { useT } from './translations';

export function SettingsScreen() {
  const t = useT();
  const { user } = useSession();
  return (
    <Screen tab title={t('title')}>
      <LanguageCard />
      {user ? (
        <Button variant="danger" title={t('signOut')} onPress={() => signOut()} />
      ) : (
        <Button title={t('signIn')} onPress={() => router.push('/sign-in')} />
      )}
    </Screen>
  );
}
