import {
  mdiArchiveCheckOutline,
  mdiContentCopy,
  mdiPencilOutline,
  mdiSendCheckOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { ActionMenu, confirm, toastError } from '@shared/components';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { changeOrder, deleteOrder, duplicateOrder } from '../edits';
import { TitleDialog } from '../forms';
import { LIST_PATH, orderPath } from '../queries';
import { useT } from '../translations';

export function OrderMenu({ order }) {
  const t = useT();
  const [shown, show] = useState(null);
  const hide = () => show(null);
  const saving = useMutation({ mutationFn: (save) => save(), onError: toastError });

  const actions = {
    rename: () => show('rename'),
    duplicate: () => show('duplicate'),
    markSent: () => saving.mutate(() => changeOrder(order.id, { status: 'sent' })),
    async closeOrder() {
      const question = { title: t('closeOrder'), message: t('closeHint'), confirmLabel: t('closeOrder') };
      if (await confirm(question)) saving.mutate(() => changeOrder(order.id, { status: 'closed' }));
    },
    async deleteOrder() {
      const question = {
        title: t('deleteOrder'),
        message: t('deleteHint'),
        confirmLabel: t('delete'),
        destructive: true,
      };
      if (await confirm(question)) saving.mutate(() => deleteOrder(order.id).then(() => router.dismissTo(LIST_PATH)));
    },
  };

  async function duplicate({ title }, id) {
    await duplicateOrder(order.id, { id, title });
    router.replace(orderPath(id));
  }

  const row = (action, icon, tone) => ({ title: t(action), icon, tone, onPress: actions[action] });

  return (
    <>
      <ActionMenu
        tone="on-header"
        label={t('menu')}
        title={order.title}
        disabled={saving.isPending}
        actions={[
          row('rename', mdiPencilOutline),
          row('duplicate', mdiContentCopy),
          order.status === 'draft' && row('markSent', mdiSendCheckOutline),
          order.status !== 'closed' && row('closeOrder', mdiArchiveCheckOutline),
          row('deleteOrder', mdiTrashCanOutline, 'danger'),
        ]}
      />
      {shown === 'rename' && (
        <TitleDialog
          title={t('rename')}
          initial={order.title}
          onSave={(changes) => changeOrder(order.id, changes)}
          onClose={hide}
        />
      )}
      {shown === 'duplicate' && (
        <TitleDialog
          title={t('duplicate')}
          initial={order.title}
          submitLabel={t('create')}
          onSave={duplicate}
          onClose={hide}
        />
      )}
    </>
  );
}
