import { tradeNameOf } from '@drug-directory/core/catalogue';
import {
  mdiArrowDown,
  mdiArrowUp,
  mdiCheck,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { Chip, confirm, IconButton, Text, toastError, View } from '@shared/components';
import { useNameLanguage } from '@shared/settings';
import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { changeLine, removeLine } from '../edits';
import { useT } from '../translations';
import { LineSummary } from './LineSummary';
import { Swipeable } from './Swipeable';

const ROW = 'border-b border-line bg-card';

function EditableLine({ line, name, above, below, onEdit }) {
  const t = useT();
  const saving = useMutation({ mutationFn: ({ save }) => save(), onError: toastError });
  // The list may give this row to another line while a save is on its way.
  const busy = saving.isPending && saving.variables.id === line.id;
  const run = (save) => saving.mutate({ id: line.id, save });
  const change = (changes) => () => run(() => changeLine(line, changes));
  const toggle = change({ ordered: !line.ordered });

  async function remove() {
    const question = { title: t('removeLine'), message: name, confirmLabel: t('remove'), destructive: true };
    if (await confirm(question)) run(() => removeLine(line));
  }

  return (
    <Swipeable
      rowKey={line.id}
      start={{
        icon: mdiCheck,
        tone: 'success',
        label: t(line.ordered ? 'markNotOrdered' : 'markOrdered'),
        onPress: toggle,
      }}
      end={{ icon: mdiTrashCanOutline, tone: 'danger', label: t('remove'), onPress: remove }}
    >
      <View role="group" aria-label={name} aria-busy={busy} className={ROW}>
        <LineSummary line={line} name={name} />
        <View className="flex-row items-center pe-1 ps-4">
          <View className="flex-1 items-start">
            <Chip
              label={t('qty', { qty: line.qty })}
              endIcon={mdiPencilOutline}
              onPress={() => onEdit({ ...line, name })}
            />
          </View>
          <IconButton
            icon={mdiArrowUp}
            label={t('moveUp')}
            disabled={busy || above === null}
            onPress={change({ position: above })}
          />
          <IconButton
            icon={mdiArrowDown}
            label={t('moveDown')}
            disabled={busy || below === null}
            onPress={change({ position: below })}
          />
          <IconButton
            role="checkbox"
            aria-checked={line.ordered}
            icon={line.ordered ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
            tone={line.ordered ? 'success' : 'primary'}
            label={t('ordered')}
            disabled={busy}
            onPress={toggle}
          />
          <IconButton icon={mdiTrashCanOutline} tone="danger" label={t('remove')} disabled={busy} onPress={remove} />
        </View>
      </View>
    </Swipeable>
  );
}

/** Without `onEdit` the line is read-only. */
export const LineRow = memo(function LineRow({ line, above, below, onEdit }) {
  const t = useT();
  const nameLanguage = useNameLanguage();
  const name = line.product ? tradeNameOf(line.product, nameLanguage) : t('notDownloaded');
  if (onEdit) return <EditableLine {...{ line, name, above, below, onEdit }} />;
  return (
    <View role="group" aria-label={name} className={ROW}>
      <LineSummary line={line} name={name} />
      <Text variant="label" className="px-4 pb-3 pt-1">
        {t('qty', { qty: line.qty })}
      </Text>
    </View>
  );
});
