import { Button, Card, QueryState, Text } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { useQuery } from '@tanstack/react-query';
import { useT } from './translations';

export function Plans({ billing, buyingId, disabled, onBuy }) {
  const t = useT();
  const query = useQuery({ queryKey: ['plans', useUiLanguage()], queryFn: () => billing.listPlans() });
  return (
    <QueryState query={query} empty={{ title: t('noPlans') }}>
      {(plans) =>
        plans.map(({ id, price }) => (
          <Card key={id}>
            <Text variant="display">{price}</Text>
            <Text tone="muted">{t(`plans.${id}.period`)}</Text>
            <Button
              title={t(`plans.${id}.buy`)}
              loading={buyingId === id}
              disabled={disabled}
              onPress={() => onBuy(id)}
            />
          </Card>
        ))
      }
    </QueryState>
  );
}
