import { nameOf, tradeNameOf } from '@drug-directory/core/catalogue';
import { REPORT_TABLES } from '@drug-directory/core/reports';
import { mdiCheck, mdiClose, mdiOpenInNew, mdiPencilOutline, mdiUndo } from '@mdi/js';
import { api, queryClient } from '@shared/api';
import { useCatalogue } from '@shared/catalogue';
import { Button, Card, IconButton, Text, toast, toastError, View } from '@shared/components';
import { useNameLanguage } from '@shared/settings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Byline } from './Byline';
import { useT } from './translations';

export const REPORTS_PATH = '/staff/error-reports';

const VERDICTS = { fixed: { icon: mdiCheck, variant: 'secondary' }, rejected: { icon: mdiClose, variant: 'danger' } };
const REOPENING = { open: { icon: mdiUndo, variant: 'secondary' } };

function Target({ report: { targetType, targetId, field } }) {
  const t = useT();
  const language = useNameLanguage();
  const table = REPORT_TABLES[targetType];
  const record = useCatalogue()[table].get(targetId);
  const page = `/${table}/${targetId}`;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text variant="heading">
          {record ? (tradeNameOf(record, language) ?? nameOf(record, language)) : t('unknown')}
        </Text>
        <Text variant="caption" tone="danger">
          {t(`field.${field}`)}
        </Text>
      </View>
      <IconButton icon={mdiOpenInNew} mirror label={t('reports.open')} onPress={() => router.navigate(page)} />
      <IconButton
        icon={mdiPencilOutline}
        label={t('reports.correct')}
        onPress={() => router.navigate(`/staff${page}`)}
      />
    </View>
  );
}

export function ReportCard({ report }) {
  const t = useT();
  const marking = useMutation({
    mutationFn: ({ id, status }) => api.patch(`${REPORTS_PATH}/${id}`, { status }),
    onSuccess(answer, { status }) {
      toast(t(`reports.marked.${status}`));
      return queryClient.invalidateQueries({ queryKey: [REPORTS_PATH] });
    },
    onError: toastError,
  });
  // The list reuses a card for other reports, so the pending call may be another's.
  const pending = marking.isPending && marking.variables.id === report.id ? marking.variables.status : null;

  return (
    <Card>
      <Byline
        badge={t(`reports.targets.${report.targetType}`)}
        name={report.reporterName ?? t('reports.signedOut')}
        date={report.createdAt}
      />
      {report.targetId ? <Target report={report} /> : <Text variant="heading">{report.missingName}</Text>}
      <Text selectable align="script">
        {report.comment}
      </Text>
      <View className="flex-row gap-2">
        {Object.entries(report.status === 'open' ? VERDICTS : REOPENING).map(([status, look]) => (
          <Button
            key={status}
            {...look}
            className="flex-1"
            title={t(`reports.mark.${status}`)}
            loading={pending === status}
            onPress={() => marking.mutate({ id: report.id, status })}
          />
        ))}
      </View>
    </Card>
  );
}
