import { Photo, PostCard } from '@features/community';
import { useT } from './translations';

export function ApplicationCard({ application, namesJob = false }) {
  const t = useT();
  const { cvPhotoUrl, jobTitle } = application;
  return (
    <PostCard post={application} editPath="/jobs/apply" facts={[namesJob && t('appliedTo', { title: jobTitle })]}>
      {cvPhotoUrl && <Photo key={cvPhotoUrl} url={cvPhotoUrl} />}
    </PostCard>
  );
}
