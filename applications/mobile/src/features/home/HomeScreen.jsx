import { mdiMagnify } from '@mdi/js';
import { syncNow } from '@shared/catalogue';
import { AdBanner, Icon, Pressable, SampleNotice, Screen, Text } from '@shared/components';
import { router } from 'expo-router';
import { Logo } from './Logo';
import { Shelf } from './Shelf';
import { Tiles } from './Tiles';
import { useT } from './translations';

function SearchPrompt() {
  const t = useT();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/search')}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-card px-3 active:opacity-80"
    >
      <Icon path={mdiMagnify} size={20} tone="primary" />
      <Text tone="muted" className="flex-1">
        {t('searchPrompt')}
      </Text>
    </Pressable>
  );
}

export function HomeScreen() {
  const t = useT();
  return (
    <>
      <Screen tab start={<Logo />} title={t('appName')} header={<SearchPrompt />} onRefresh={syncNow}>
        <SampleNotice />
        <Shelf kind="favourites" />
        <Tiles />
        <Shelf kind="recent" />
      </Screen>
      <AdBanner />
    </>
  );
}
