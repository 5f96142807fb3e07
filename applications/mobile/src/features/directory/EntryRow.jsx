import { mdiChevronRight } from '@mdi/js';
import { useCatalogue } from '@shared/catalogue';
import { Icon, Pressable, Text, useOpen, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useLanguages } from '@shared/settings';
import { bothNamesOf, languageOf } from './lists';
import { useT } from './translations';

/** A scientific name, company or term, with the number of things that it opens. */
export function EntryRow({ list, record, note }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const [name, otherName] = bothNamesOf(record, languageOf(list, useLanguages()));
  const count = list.linked(useCatalogue(), record.id).length;
  return (
    <Pressable
      role="link"
      aria-label={[name, t(`counts.${list.linksTo}`, { count }), note].filter(Boolean).join(', ')}
      onPress={() => open(list.path, record.id)}
      className="min-h-[54px] flex-row items-center gap-2 border-b border-line bg-card py-1 pe-2 ps-4 active:bg-tint"
    >
      <View className="flex-1">
        <Text bold tone={count > 0 ? 'heading' : 'muted'} numberOfLines={3}>
          {name}
        </Text>
        {otherName && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {otherName}
          </Text>
        )}
      </View>
      {note && (
        <Text variant="micro" tone="muted">
          {note}
        </Text>
      )}
      <Text
        variant="label"
        tone={count > 0 ? 'primary' : 'muted'}
        align="center"
        className="min-w-8 overflow-hidden rounded-full bg-tint px-2 py-0.5"
      >
        {format.count(count)}
      </Text>
      <Icon path={mdiChevronRight} size={20} tone="outline" mirror />
    </Pressable>
  );
}
