import { REPORT_STATUSES } from '@drug-directory/core/reports';
import { mdiFlagOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { FilterChips, ModeratorScreen, PagedList } from '@shared/components';
import { useState } from 'react';
import { ReportCard, REPORTS_PATH } from './ReportCard';
import { useT } from './translations';

function Reports() {
  const t = useT();
  const [status, setStatus] = useState('open');
  const query = usePagedQuery(REPORTS_PATH, { status });
  const statuses = REPORT_STATUSES.map((value) => ({ value, label: t(`reports.statuses.${value}`) }));
  return (
    <>
      <FilterChips options={statuses} value={status} onChange={setStatus} />
      <PagedList
        query={query}
        renderItem={(report) => <ReportCard report={report} />}
        empty={{ icon: mdiFlagOutline, title: t('reports.none') }}
      />
    </>
  );
}

export function ReportsScreen() {
  return (
    <ModeratorScreen scroll={false} title={useT()('reports.title')}>
      <Reports />
    </ModeratorScreen>
  );
}
