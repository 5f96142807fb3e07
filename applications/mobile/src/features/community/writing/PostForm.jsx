import { mdiAlertCircleOutline } from '@mdi/js';
import {
  Button,
  Card,
  confirmDiscard,
  FormFooter,
  Notice,
  Screen,
  toast,
  useLeaveWhenSent,
  useSchemaForm,
} from '@shared/components';
import { useState } from 'react';
import { refreshPosts } from '../posts';
import { useT } from '../translations';
import { sendPost } from './sendPost';
import { useKeptDraft } from './useKeptDraft';

export function PostForm({ title, section, schema, parent, isNew, draft, start, onDiscard, below, children }) {
  const t = useT();
  const [uploaded] = useState(() => new Set());
  const form = useSchemaForm({
    schema,
    defaultValues: start.values,
    async onSubmit(fields) {
      const { pictures, ...typed } = form.state.values;
      // A full device must not stop the post.
      await draft.save('fields', { ...typed, sent: true }).catch(() => {});
      await sendPost({ section, id: typed.id, isNew, fields: { ...fields, ...parent }, pictures, uploaded });
      await draft.remove();
      refreshPosts();
      toast(t(isNew ? 'posted' : 'saved'));
    },
  });
  useLeaveWhenSent(form);
  const draftFailed = useKeptDraft(form, draft);

  async function discard() {
    if (await confirmDiscard()) onDiscard();
  }

  return (
    <Screen title={title} footer={<FormFooter form={form} title={t(isNew ? 'send' : 'save')} />}>
      {start.published && <Notice tone="success" message={t('draft.published')} />}
      {start.restored && <Notice message={t('draft.restored')} />}
      {draftFailed && <Notice role="alert" icon={mdiAlertCircleOutline} tone="warning" message={t('draft.failed')} />}
      <Card className="gap-4">{children(form)}</Card>
      {start.restored && <Button variant="text" title={t('draft.discard')} onPress={discard} />}
      {below}
    </Screen>
  );
}
