import { CITIES, cityLabel } from '@drug-directory/core/community';
import { PickerField } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { useStore } from '@tanstack/react-form';
import { useT } from './translations';

const optionsIn = (language) =>
  CITIES.map((city) => ({ value: city.en, label: city[language], keywords: [city.en, city.ar] }));

const OPTIONS = { en: optionsIn('en'), ar: optionsIn('ar') };

export const useCityOptions = () => OPTIONS[useUiLanguage()];

export function useCityLabel() {
  const language = useUiLanguage();
  return (city) => cityLabel(city, language);
}

export function CityField({ form }) {
  const t = useT();
  // The API takes any city, so a post that is being edited may name one that is not listed.
  const written = useStore(form.store, (state) => state.values.city) || undefined;
  return (
    <PickerField
      form={form}
      name="city"
      label={t('field.city')}
      hint={t('cityHint')}
      invalid={t('cityMissing')}
      placeholder={written}
      options={useCityOptions()}
    />
  );
}
