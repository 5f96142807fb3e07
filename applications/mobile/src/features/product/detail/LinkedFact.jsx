import { mdiChevronRight } from '@mdi/js';
import { Icon, IconTile, Pressable, Text, View } from '@shared/components';
import { router } from 'expo-router';
import { useT } from '../translations';

const ROW = 'min-h-[52px] flex-row items-center gap-3 py-1.5 pe-2 ps-4';

/** A labelled value that opens `href`. Without a value it reads "Unknown" and opens nothing. */
export function LinkedFact({ icon, tone, label, value, amount, href }) {
  const t = useT();
  const content = (
    <>
      <View className="w-8">{icon && <IconTile path={icon} tone={tone} size={32} />}</View>
      <View className="flex-1">
        {label && (
          <Text variant="micro" tone="muted">
            {label}
          </Text>
        )}
        <Text bold={Boolean(value)} tone={value ? 'heading' : 'muted'}>
          {value ?? t('unknown')}
        </Text>
      </View>
      {amount && (
        <Text variant="label" tone="ink">
          {amount}
        </Text>
      )}
    </>
  );
  if (!value) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="link" onPress={() => router.navigate(href)} className={`${ROW} active:bg-tint`}>
      {content}
      <Icon path={mdiChevronRight} size={20} tone="outline" mirror />
    </Pressable>
  );
}
