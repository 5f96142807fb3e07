import { REPORT_STATUSES } from '@drug-directory/core/reports';
import { mdiFlagOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { PagedList } from '@shared/components';
import { useState } from 'react';
import { FilterChips } from './FilterChips';
import { ModeratorScreen } from './ModeratorScreen';
import { ReportCard, REPORTS_PATH } from './ReportCard';
import { useT } from './translations';

function Reports() {
  const t = useT();
  const [status, setStatus] = useState('open');
  const query = usePagedQuery(REPORTS_PATH, { status });
  return (
    <>
      <FilterChips values={REPORT_STATUSES} labels="reports.statuses" value={status} onChange={setStatus} />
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
