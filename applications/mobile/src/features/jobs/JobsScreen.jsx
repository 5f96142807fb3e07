import { JOB_KINDS } from '@drug-directory/core/community';
import { mdiBriefcaseOutline, mdiPlus } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, FilterChips, PagedList, Screen } from '@shared/components';
import { useSession } from '@shared/session';
import { router } from 'expo-router';
import { useState } from 'react';
import { ApplicationCard } from './ApplicationCard';
import { JobCard } from './JobCard';
import { useT } from './translations';

const MINE = 'mine';

const renderJob = (job) => <JobCard job={job} onPress={() => router.navigate(`/jobs/${job.id}`)} />;
const renderApplication = (application) => <ApplicationCard application={application} namesJob />;

export function JobsScreen() {
  const t = useT();
  const { user } = useSession();
  const [chosen, setChosen] = useState();
  const lists = ['all', ...JOB_KINDS, ...(user ? [MINE] : [])];
  const list = lists.includes(chosen) ? chosen : 'all';
  const query = usePagedQuery(
    list === MINE ? '/applications' : '/jobs',
    JOB_KINDS.includes(list) ? { kind: list } : {},
  );
  const options = lists.map((value) => ({ value, label: t(`lists.${value}`) }));
  const none = list === MINE ? 'noApplications' : 'none';
  const post = <Button icon={mdiPlus} title={t('post')} onPress={() => router.navigate('/jobs/post')} />;
  return (
    <Screen title={t('title')} scroll={false} footer={post}>
      <FilterChips options={options} value={list} onChange={setChosen} />
      <PagedList
        query={query}
        empty={{ icon: mdiBriefcaseOutline, title: t(none), message: t(`${none}Hint`) }}
        renderItem={list === MINE ? renderApplication : renderJob}
      />
    </Screen>
  );
}
