import { answerSchema, MAX_QUESTION_PHOTOS, questionSchema } from '@drug-directory/core/community';
import { PhotoField, PostCard, PostFormScreen, usePost } from '@features/community';
import { mdiShieldAccountOutline } from '@mdi/js';
import { Notice, TextField } from '@shared/components';
import { useLocalSearchParams } from 'expo-router';
import { useT } from './translations';

export function AskScreen() {
  const t = useT();
  return (
    <PostFormScreen title={t('ask')} section="questions" schema={questionSchema} blank={{ text: '', photoUrls: [] }}>
      {(form) => (
        <>
          <TextField form={form} name="text" label={t('yourQuestion')} multiline />
          <Notice icon={mdiShieldAccountOutline} message={t('noPatientName')} />
          <PhotoField
            form={form}
            name="photoUrls"
            most={MAX_QUESTION_PHOTOS}
            label={t('photos')}
            hint={t('photosHint')}
          />
        </>
      )}
    </PostFormScreen>
  );
}

function Question({ id }) {
  const { data } = usePost('questions', id);
  return data && <PostCard post={data} />;
}

export function AnswerScreen() {
  const t = useT();
  const { questionId } = useLocalSearchParams();
  return (
    <PostFormScreen
      title={t('answer')}
      section="answers"
      parentKey="questionId"
      schema={answerSchema}
      blank={{ text: '' }}
      below={questionId && <Question id={questionId} />}
    >
      {(form) => <TextField form={form} name="text" label={t('yourAnswer')} hint={t('answerHint')} multiline />}
    </PostFormScreen>
  );
}
