import { PostCard, useCityLabel } from '@features/community';
import { useT } from './translations';

export function JobCard({ job, ...props }) {
  const t = useT();
  const cityLabel = useCityLabel();
  return <PostCard post={job} facts={[t(`kinds.${job.kind}`), cityLabel(job.city)]} {...props} />;
}
