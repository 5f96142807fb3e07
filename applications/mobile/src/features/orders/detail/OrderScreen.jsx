import { mdiCartOutline, mdiCloudDownloadOutline } from '@mdi/js';
import { EmptyState, List, Notice, QueryState, Screen, SignInRequired } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { changeLine } from '../edits';
import { FormDialog, LineFields, lineFieldsSchema } from '../forms';
import { PlanEnded } from '../marks';
import { LIST_PATH, useOrder } from '../queries';
import { useT } from '../translations';
import { AddBySearch } from './AddBySearch';
import { AgentHeading } from './AgentHeading';
import { LineRow } from './LineRow';
import { OrderMenu } from './OrderMenu';
import { Total } from './Total';
import { usePricedOrder } from './usePricedOrder';

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;

function OpenOrder({ order, query }) {
  const t = useT();
  const format = useFormat();
  const paid = useSession((session) => session.paid);
  const { rows, totals, incomplete } = usePricedOrder(order);
  const [edited, setEdited] = useState(null);
  const editable = paid && order.status !== 'closed';

  const footer = paid ? (
    <>
      {incomplete && <Notice icon={mdiCloudDownloadOutline} tone="warning" message={t('pricesMissing')} />}
      {rows.length > 0 && <Total totals={totals} />}
      {editable && <AddBySearch orderId={order.id} />}
    </>
  ) : (
    <PlanEnded />
  );
  const renderRow = ({ item: { type, group, line, above, below } }) =>
    type === 'agent' ? (
      <AgentHeading order={order} group={group} />
    ) : (
      <LineRow line={line} above={above} below={below} onEdit={editable ? setEdited : undefined} />
    );

  return (
    <Screen
      scroll={false}
      title={order.title}
      subtitle={[
        t(`statuses.${order.status}`),
        t('products', { count: order.lines.length }),
        format.date(order.createdAt),
      ].join(' · ')}
      actions={paid && <OrderMenu order={order} />}
      footer={footer}
    >
      {query.isError && !query.error.unreachable && (
        <Notice role="alert" tone="danger" className="py-1" message={query.error.message} />
      )}
      <List
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <EmptyState icon={mdiCartOutline} title={t('noLines')} message={editable && t('noLinesHint')} />
        }
      />
      {edited && (
        <FormDialog
          title={edited.name}
          schema={lineFieldsSchema}
          defaultValues={{ qty: String(edited.qty), priority: edited.priority }}
          onSave={(changes) => changeLine(edited, changes)}
          onClose={() => setEdited(null)}
        >
          {(form) => <LineFields form={form} />}
        </FormDialog>
      )}
    </Screen>
  );
}

export function OrderScreen() {
  const t = useT();
  const query = useOrder(useLocalSearchParams().id);
  if (query.data) return <OpenOrder order={query.data} query={query} />;
  const missing = {
    title: t('missing'),
    action: { title: t('tabs.orders'), onPress: () => router.dismissTo(LIST_PATH) },
  };
  return (
    <Screen title={t('order')}>
      <SignInRequired>
        <QueryState query={query} isEmpty={(order) => order === null} empty={missing} />
      </SignInRequired>
    </Screen>
  );
}
