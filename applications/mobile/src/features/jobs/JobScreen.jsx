import { PostQueryState, takesReplies, usePost } from '@features/community';
import { mdiFileAccountOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, Divider, Labelled, PagedList, PhoneButtons, Screen, SectionTitle, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { router, useLocalSearchParams } from 'expo-router';
import { ApplicationCard } from './ApplicationCard';
import { JobCard } from './JobCard';
import { useT } from './translations';

function JobDetails({ job }) {
  const t = useT();
  return (
    <JobCard job={job} editPath="/jobs/post" fillsScreen>
      <Divider />
      <Labelled label={t('contact')}>
        <Text selectable>{job.contact}</Text>
        <PhoneButtons phone={job.contact} />
      </Labelled>
    </JobCard>
  );
}

export function JobScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  const query = usePost('jobs', id);
  const applications = usePagedQuery('/applications', { jobId: id }, { enabled: Boolean(user) });
  const isVacancy = query.data?.kind === 'vacancy';
  const isPoster = Boolean(user) && query.data?.userId === user.id;
  const listsApplications = applications.data?.length > 0 || (isPoster && isVacancy);
  const apply = isVacancy && !listsApplications && takesReplies(query) && (
    <Button title={t('apply')} onPress={() => router.navigate(`/jobs/apply?jobId=${id}`)} />
  );

  const withApplications = (job) => (
    <PagedList
      query={applications}
      header={
        <>
          <JobDetails job={job} />
          <SectionTitle title={t(isPoster ? 'applications' : 'yourApplication')} />
        </>
      }
      empty={{ icon: mdiFileAccountOutline, title: t('noApplications') }}
      renderItem={(application) => <ApplicationCard application={application} />}
    />
  );
  return (
    <Screen title={t('job')} scroll={!listsApplications} footer={apply}>
      <PostQueryState query={query}>
        {(job) => (listsApplications ? withApplications(job) : <JobDetails job={job} />)}
      </PostQueryState>
    </Screen>
  );
}
