import { mdiClipboardListOutline, mdiLockOutline, mdiPlus } from '@mdi/js';
import { Button, Card, EmptyState, PagedList, Screen, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { router } from 'expo-router';
import { useState } from 'react';
import { createOrder } from './edits';
import { TitleDialog, useOfferedTitle } from './forms';
import { openPaywall, PlanEnded, StatusBadge } from './marks';
import { orderPath, useOrders } from './queries';
import { useT } from './translations';

function OrderCard({ order }) {
  const t = useT();
  const format = useFormat();
  return (
    <Card role="link" onPress={() => router.navigate(orderPath(order.id))}>
      <View className="flex-row gap-2">
        <Text variant="heading" className="flex-1">
          {order.title}
        </Text>
        <StatusBadge status={order.status} />
      </View>
      <Text variant="caption" tone="muted">
        {`${t('products', { count: order.lineCount })} · ${format.date(order.createdAt)}`}
      </Text>
    </Card>
  );
}

async function create({ title }, id) {
  await createOrder({ id, title });
  router.navigate(orderPath(id));
}

function NewOrderDialog({ onClose }) {
  const t = useT();
  return (
    <TitleDialog
      title={t('newOrder')}
      initial={useOfferedTitle()}
      submitLabel={t('create')}
      onSave={create}
      onClose={onClose}
    />
  );
}

export function OrdersScreen() {
  const t = useT();
  const { ready, user, paid } = useSession();
  const query = useOrders();
  const [creating, setCreating] = useState(false);
  const hasOrders = query.data?.length > 0;
  const empty = paid
    ? { icon: mdiClipboardListOutline, title: t('noOrders'), message: t('noOrdersHint') }
    : {
        icon: mdiLockOutline,
        title: t('locked'),
        message: t('lockedHint'),
        action: { title: t('upgrade'), onPress: openPaywall },
      };
  const footer = paid ? (
    <Button icon={mdiPlus} title={t('newOrder')} onPress={() => setCreating(true)} />
  ) : (
    hasOrders && <PlanEnded />
  );

  return (
    <Screen tab scroll={false} title={t('tabs.orders')} footer={footer}>
      {ready && !user ? (
        <EmptyState {...empty} />
      ) : (
        <PagedList query={query} empty={empty} renderItem={(order) => <OrderCard order={order} />} />
      )}
      {creating && <NewOrderDialog onClose={() => setCreating(false)} />}
    </Screen>
  );
}
