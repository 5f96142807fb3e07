import { nameOf, tradeNameOf } from '@drug-directory/core/catalogue';
import { useApiQuery } from '@shared/api';
import { Card, FormScreen, QueryState, RoleRequired, Screen, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { useNameLanguage } from '@shared/settings';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useT } from '../translations';
import { FieldChanges } from './FieldChanges';
import { RecordField } from './RecordField';
import { useRecordForm } from './useRecordForm';

function Editor({ role, url, fields, opened, ...heading }) {
  const t = useT();
  const language = useNameLanguage();
  const { newer, ...editing } = useRecordForm({ url, fields, opened });
  const name = tradeNameOf(editing.record, language) ?? nameOf(editing.record, language);
  return (
    <FormScreen form={editing.form} submitLabel={t('save')} subtitle={name} {...heading}>
      <RoleRequired role={role}>
        {newer && (
          <Card className="border border-warning">
            <Text variant="heading">{t('newerValues')}</Text>
            <FieldChanges changes={newer} />
          </Card>
        )}
        <Card className="gap-4">
          {Object.keys(fields).map((field) => (
            <RecordField key={field} name={field} {...editing} />
          ))}
        </Card>
      </RoleRequired>
    </FormScreen>
  );
}

/** Edits `fields`, a set of schemas, of the record under `path` that the route's id names. */
export function EditRecordScreen({ path, fields, role, ...heading }) {
  const url = `${path}/${encodeURIComponent(useLocalSearchParams().id)}`;
  const user = useSession((session) => session.user);
  const query = useApiQuery(url, { enabled: user?.role === role, gcTime: 0 });

  // Signing out empties the query. Held here, the typed text waits for the same user to sign in again.
  const [held, setHeld] = useState(null);
  if (query.data && user && held?.userId !== user.id) setHeld({ userId: user.id, record: query.data });
  if (held && (!user || user.id === held.userId)) {
    return <Editor key={held.userId} opened={held.record} {...{ role, url, fields }} {...heading} />;
  }
  return (
    <Screen {...heading}>
      <RoleRequired role={role}>
        <QueryState query={query}>{() => null}</QueryState>
      </RoleRequired>
    </Screen>
  );
}
