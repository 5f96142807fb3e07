import { nameOf } from '@drug-directory/core/catalogue';
import { SAME_NAME_TWICE } from '@drug-directory/core/interactions';
import { ScientificNamePicker } from '@features/search';
import { useCatalogue, useSyncStatus } from '@shared/catalogue';
import { Card, CatalogueRequired, PickerBox, SampleNotice, Screen, Text } from '@shared/components';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PairResult } from './PairResult';
import { useT } from './translations';

function NameField({ label, name, error, onChange }) {
  const language = useNameLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox label={label} chosen={name && nameOf(name, language)} error={error} onPress={() => setOpen(true)} />
      <ScientificNamePicker
        visible={open}
        title={label}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function InteractionsScreen() {
  const t = useT();
  const language = useUiLanguage();
  const { scientificNames } = useCatalogue();
  const [idA, setIdA] = useState(useLocalSearchParams().a);
  const [idB, setIdB] = useState();
  const [a, b] = [scientificNames.get(idA), scientificNames.get(idB)];
  // The list loads while the names are being chosen.
  useSyncStatus('interactions');

  return (
    <Screen title={t('title')}>
      <CatalogueRequired>
        <Card>
          <NameField label={t('nameA')} name={a} onChange={setIdA} />
          <NameField label={t('nameB')} name={b} error={a && a === b && SAME_NAME_TWICE[language]} onChange={setIdB} />
        </Card>
        {a && b ? (
          a !== b && <PairResult a={a.id} b={b.id} />
        ) : (
          <Text tone="muted" align="center" className="p-4">
            {t('hint')}
          </Text>
        )}
        <SampleNotice />
      </CatalogueRequired>
    </Screen>
  );
}
