import { AdBanner, Card, ListRow, SampleNotice, Screen } from '@shared/components';
import { router } from 'expo-router';
import { MAIN_TILES, OTHER_TILES } from './tiles';
import { useT } from './translations';

export function HomeScreen() {
  const t = useT();
  return (
    <>
      <Screen tab title={t('appName')}>
        <SampleNotice />
        <Card flush>
          {[...MAIN_TILES, ...OTHER_TILES].map(({ name, href, icon, tone }) => (
            <ListRow
              key={name}
              title={t(`tiles.${name}`)}
              icon={icon}
              tone={tone}
              onPress={() => router.navigate(href)}
            />
          ))}
        </Card>
      </Screen>
      <AdBanner />
    </>
  );
}
