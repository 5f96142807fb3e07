import { Card, Choice } from '@shared/components';
import { setNameLanguage, setUiLanguage, useLanguages } from '@shared/settings';
import { useT } from './translations';

// Each language goes by its own name, so that its readers find it in either interface.
const LANGUAGES = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export function LanguageCard() {
  const t = useT();
  const { uiLanguage, nameLanguage } = useLanguages();
  return (
    <Card>
      <Choice label={t('uiLanguage')} options={LANGUAGES} value={uiLanguage} onChange={setUiLanguage} />
      <Choice label={t('nameLanguage')} options={LANGUAGES} value={nameLanguage} onChange={setNameLanguage} />
    </Card>
  );
}
