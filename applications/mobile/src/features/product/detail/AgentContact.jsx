import { PhoneButtons, Text, View } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { joined } from '@shared/translations';

/** A city may be written in both languages, as `Aden | عدن`. */
const cityIn = (city, language) =>
  city
    ?.split('|')
    .map((part) => part.trim())
    .at(language === 'ar' ? -1 : 0);

export function AgentContact({ agency: { phone, city }, className }) {
  const language = useUiLanguage();
  if (!phone && !city) return null;
  return (
    <View className={className}>
      <Text variant="caption" tone="muted" selectable>
        {joined([cityIn(city, language), phone], language)}
      </Text>
      {phone && <PhoneButtons phone={phone} />}
    </View>
  );
}
