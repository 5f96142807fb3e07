import { PostCard } from '@features/community';
import { mdiPlus, mdiPrescription } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, PagedList, Screen } from '@shared/components';
import { router } from 'expo-router';
import { useT } from './translations';

function QuestionRow({ question }) {
  const t = useT();
  const { id, answerCount, photoUrls } = question;
  const counts = [
    answerCount > 0 && t('answerCount', { count: answerCount }),
    photoUrls.length > 0 && t('photoCount', { count: photoUrls.length }),
  ];
  return <PostCard post={question} facts={counts} onPress={() => router.navigate(`/prescriptions/${id}`)} />;
}

export function QuestionsScreen() {
  const t = useT();
  const ask = <Button icon={mdiPlus} title={t('ask')} onPress={() => router.navigate('/prescriptions/ask')} />;
  return (
    <Screen title={t('title')} scroll={false} footer={ask}>
      <PagedList
        query={usePagedQuery('/questions')}
        empty={{ icon: mdiPrescription, title: t('noQuestions'), message: t('noQuestionsHint') }}
        renderItem={(question) => <QuestionRow question={question} />}
      />
    </Screen>
  );
}
