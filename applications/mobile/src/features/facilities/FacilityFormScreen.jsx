import { facilitySchema } from '@drug-directory/core/community';
import { CityField, PostFormScreen } from '@features/community';
import { ChoiceField, Notice, TextField } from '@shared/components';
import { typeOptions } from './FacilityCard';
import { LocationField } from './LocationField';
import { useT } from './translations';

const BLANK = { name: '', type: 'pharmacy', city: '', phone: '', lat: null, lng: null };

export function FacilityFormScreen() {
  const t = useT();
  return (
    <PostFormScreen title={t('add')} section="facilities" schema={facilitySchema} blank={BLANK}>
      {(form) => (
        <>
          <TextField form={form} name="name" label={t('field.name')} />
          <ChoiceField form={form} name="type" label={t('type')} options={typeOptions(t)} />
          <CityField form={form} />
          <TextField form={form} name="phone" label={t('field.phone')} inputMode="tel" />
          <LocationField form={form} />
          <Notice message={t('reviewNotice')} />
        </>
      )}
    </PostFormScreen>
  );
}
