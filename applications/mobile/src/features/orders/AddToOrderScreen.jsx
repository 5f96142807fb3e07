import { ProductRow } from '@features/product';
import { useProductDetails } from '@shared/catalogue';
import { Card, FormScreen, PickerField, QueryState, Screen, useSchemaForm } from '@shared/components';
import { useSession } from '@shared/session';
import { useStore } from '@tanstack/react-form';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { addProduct, NEW_LINE } from './addProduct';
import { createOrder } from './edits';
import { LineFields, lineFieldsSchema, TitleField, titleSchema, useOfferedTitle, useRequestId } from './forms';
import { useOrders } from './queries';
import { useT } from './translations';

const NEW_ORDER = 'new';
// The name counts only while its field is shown, and a draft only while it still is one.
const schemaFor = (drafts) =>
  z.preprocess(
    ({ title, ...values }) => (values.orderId === NEW_ORDER ? { ...values, title } : values),
    lineFieldsSchema.extend({
      orderId: z.enum([NEW_ORDER, ...drafts.map(({ id }) => id)]),
      title: titleSchema.shape.title.optional(),
    }),
  );

function AddForm({ product, drafts }) {
  const t = useT();
  const offeredTitle = useOfferedTitle();
  const [newOrderId, requestId] = [useRequestId(), useRequestId()];
  const [defaultValues] = useState(() => ({
    ...NEW_LINE,
    orderId: drafts[0]?.id ?? NEW_ORDER,
    title: offeredTitle,
  }));

  async function onSubmit({ orderId, title, ...fields }) {
    const order = orderId === NEW_ORDER ? await createOrder({ id: newOrderId, title }) : { id: orderId };
    await addProduct(order.id, product.id, fields, requestId);
  }

  const form = useSchemaForm({ schema: schemaFor(drafts), defaultValues, onSubmit });
  const makesOrder = useStore(form.store, ({ values }) => values.orderId === NEW_ORDER);
  const options = [
    { value: NEW_ORDER, label: t('newOrder') },
    ...drafts.map(({ id, title, lineCount }) => ({
      value: id,
      label: title,
      detail: t('products', { count: lineCount }),
    })),
  ];

  return (
    <FormScreen form={form} title={t('addToOrder')} submitLabel={t('add')}>
      <Card flush>
        <ProductRow brief product={product} />
      </Card>
      <Card>
        <PickerField form={form} name="orderId" label={t('order')} options={options} />
        {makesOrder && <TitleField form={form} />}
        <LineFields form={form} />
      </Card>
    </FormScreen>
  );
}

export function AddToOrderScreen() {
  const t = useT();
  const { productId = '' } = useLocalSearchParams();
  const { ready, paid } = useSession();
  const { product, query } = useProductDetails(productId);
  const orders = useOrders();
  if (ready && !paid) return <Redirect href="/paywall" />;
  if (product && orders.data) {
    return <AddForm product={product} drafts={orders.data.filter(({ status }) => status === 'draft')} />;
  }
  return (
    <Screen title={t('addToOrder')}>
      <QueryState query={product ? orders : query}>{() => null}</QueryState>
    </Screen>
  );
}
