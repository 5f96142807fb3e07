import { nameOf } from '@drug-directory/core/catalogue';
import { descriptionIn } from '@drug-directory/core/interactions';
import {
  mdiAlertCircleOutline,
  mdiAlertOctagonOutline,
  mdiAlertOutline,
  mdiHelpCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { useCatalogue } from '@shared/catalogue';
import { Button, Card, errorMessage, IconTile, Notice, Skeleton, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { useT } from './translations';
import { usePairCheck } from './usePairCheck';

const LOOKS = {
  major: { icon: mdiAlertOctagonOutline, tone: 'danger' },
  moderate: { icon: mdiAlertOutline, tone: 'warning' },
  unrated: { icon: mdiHelpCircleOutline, tone: 'violet' },
  minor: { icon: mdiInformationOutline, tone: 'primary' },
};

function Interaction({ record }) {
  const t = useT();
  const { scientificNames } = useCatalogue();
  const [language, nameLanguage] = [useUiLanguage(), useNameLanguage()];
  const { icon, tone } = LOOKS[record.severity];
  const qualifierOf = (id, qualifier) =>
    qualifier && (
      <Text variant="label">{t('appliesTo', { name: nameOf(scientificNames.get(id), nameLanguage), qualifier })}</Text>
    );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile path={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="heading" tone={tone} className="flex-1">
          {t(`severities.${record.severity}`)}
        </Text>
      </View>
      {qualifierOf(record.scientificA, record.qualifierA)}
      {qualifierOf(record.scientificB, record.qualifierB)}
      <Text align="script">{descriptionIn(record, language) || t('noDescription')}</Text>
    </Card>
  );
}

function NoRecord({ asOf, listIsEmpty }) {
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t('noRecord')}
      </Text>
      {listIsEmpty && <Notice icon={mdiAlertOutline} tone="warning" message={t('emptyList')} />}
      <Text>{t('noRecordHint')}</Text>
      <Text variant="caption" tone="muted">
        {t('asOf', { date: format.date(asOf) })}
      </Text>
    </Card>
  );
}

function Unfinished({ query, hasRecords }) {
  const t = useT();
  if (!query.isError) return <Skeleton rows={1} />;
  const cause = query.error.unreachable ? t('notDownloaded') : errorMessage(query.error);
  return (
    <>
      <Notice
        role="alert"
        icon={mdiAlertCircleOutline}
        tone="danger"
        message={`${t(hasRecords ? 'mayBeMore' : 'notChecked')} ${cause}`}
      />
      <Button variant="secondary" title={t('retry')} onPress={() => query.refetch()} />
    </>
  );
}

export function PairResult({ a, b }) {
  const t = useT();
  const { records, certain, asOf, listIsEmpty, query } = usePairCheck(a, b);
  return (
    <View role="region" aria-label={t('result')} aria-live="polite" className="gap-3">
      {!certain && <Unfinished query={query} hasRecords={records.length > 0} />}
      {certain && records.length === 0 && <NoRecord asOf={asOf} listIsEmpty={listIsEmpty} />}
      {records.map((record) => (
        <Interaction key={record.id} record={record} />
      ))}
    </View>
  );
}
