import { PostCard, PostQueryState, takesReplies, usePost } from '@features/community';
import { mdiCommentOutline, mdiInformationOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, Notice, PagedList, Screen, SectionTitle } from '@shared/components';
import { router, useLocalSearchParams } from 'expo-router';
import { useT } from './translations';

function QuestionHead({ question }) {
  const t = useT();
  return (
    <>
      <PostCard post={question} editPath="/prescriptions/ask" fillsScreen />
      <SectionTitle title={t('answers')} />
      <Notice icon={mdiInformationOutline} tone="warning" message={t('notAdvice')} />
    </>
  );
}

const renderAnswer = (answer) => <PostCard post={answer} editPath="/prescriptions/answer" />;

export function QuestionScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  const query = usePost('questions', id);
  const answers = usePagedQuery('/answers', { questionId: id });
  const answer = takesReplies(query) && (
    <Button title={t('answer')} onPress={() => router.navigate(`/prescriptions/answer?questionId=${id}`)} />
  );
  return (
    <Screen title={t('question')} scroll={false} footer={answer}>
      <PostQueryState query={query}>
        {(question) => (
          <PagedList
            query={answers}
            header={<QuestionHead question={question} />}
            empty={{ icon: mdiCommentOutline, title: t('noAnswers') }}
            renderItem={renderAnswer}
          />
        )}
      </PostQueryState>
    </Screen>
  );
}
