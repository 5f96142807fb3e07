import { isPaid } from '@drug-directory/core/accounts';
import { nameOf } from '@drug-directory/core/catalogue';
import { useCatalogue } from '@shared/catalogue';
import { Badge, Card, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useUiLanguage } from '@shared/settings';
import { useT } from './translations';

export function UserCard({ user, onPress }) {
  const t = useT();
  const format = useFormat();
  const language = useUiLanguage();
  const agency = useCatalogue().agencies.get(user.agencyId);
  return (
    <Card onPress={onPress}>
      <View>
        <Text variant="heading">{user.displayName}</Text>
        <Text tone="muted">{user.login}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1">
        <Badge label={t(`roles.${user.role}`)} />
        {agency && <Badge tone="violet" label={nameOf(agency, language)} />}
        {isPaid(user.paidUntil) && (
          <Badge tone="success" label={t('users.paidUntil', { date: format.date(user.paidUntil) })} />
        )}
      </View>
    </Card>
  );
}
