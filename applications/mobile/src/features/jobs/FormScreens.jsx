import { applicationSchema, JOB_KINDS, jobSchema } from '@drug-directory/core/community';
import { CityField, PhotoField, PostFormScreen } from '@features/community';
import { ChoiceField, TextField } from '@shared/components';
import { useT } from './translations';

const BLANK_JOB = { kind: 'vacancy', title: '', city: '', body: '', contact: '' };
const BLANK_APPLICATION = { message: '', cvPhotoUrl: null };

export function JobFormScreen() {
  const t = useT();
  const kinds = JOB_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
  return (
    <PostFormScreen title={t('post')} section="jobs" schema={jobSchema} blank={BLANK_JOB}>
      {(form) => (
        <>
          <ChoiceField form={form} name="kind" label={t('kind')} options={kinds} />
          <TextField form={form} name="title" label={t('jobTitle')} />
          <CityField form={form} />
          <TextField form={form} name="body" label={t('body')} multiline />
          <TextField form={form} name="contact" label={t('contact')} hint={t('contactHint')} autoCapitalize="none" />
        </>
      )}
    </PostFormScreen>
  );
}

export function ApplyScreen() {
  const t = useT();
  return (
    <PostFormScreen
      title={t('apply')}
      section="applications"
      parentKey="jobId"
      schema={applicationSchema}
      blank={BLANK_APPLICATION}
    >
      {(form) => (
        <>
          <TextField form={form} name="message" label={t('message')} hint={t('messageHint')} multiline />
          <PhotoField form={form} name="cvPhotoUrl" most={1} label={t('cv')} hint={t('cvHint')} />
        </>
      )}
    </PostFormScreen>
  );
}
