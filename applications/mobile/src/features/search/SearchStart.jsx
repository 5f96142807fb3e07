import { mdiHistory } from '@mdi/js';
import { Button, Card, ListRow, SectionTitle, Text, View } from '@shared/components';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { ask } from './question';
import { forgetSearches, useRecentSearches } from './recentSearches';
import { useT } from './translations';

const TIPS = ['sound', 'narrow', 'pattern'];

/** What the screen shows until there is something to search for. */
export const SearchStart = memo(function SearchStart() {
  const t = useT();
  const recent = useRecentSearches();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-3 pb-3">
      {recent.length > 0 && (
        <>
          <SectionTitle title={t('recent')}>
            <Button variant="text" title={t('forget')} onPress={forgetSearches} />
          </SectionTitle>
          <Card flush>
            {recent.map((search) => (
              <ListRow
                key={search.text}
                icon={mdiHistory}
                title={search.text}
                subtitle={search.mode && t(`modes.${search.mode}`)}
                onPress={() => ask({ text: search.text, mode: search.mode })}
              />
            ))}
          </Card>
        </>
      )}
      <SectionTitle title={t('tooShort')} />
      <Card>
        {TIPS.map((tip) => (
          <View key={tip}>
            <Text bold tone="heading">
              {t(`tips.${tip}.title`)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`tips.${tip}.text`)}
            </Text>
          </View>
        ))}
      </Card>
    </ScrollView>
  );
});
