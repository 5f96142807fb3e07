import { useCityOptions } from '@features/community';
import { mdiChevronDown, mdiHospitalBuilding, mdiMapMarkerOutline, mdiPlus } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, Chip, FilterChips, PagedList, PickerSheet, Screen } from '@shared/components';
import { router } from 'expo-router';
import { useState } from 'react';
import { FacilityCard, typeOptions } from './FacilityCard';
import { useT } from './translations';

const ANY = '';

function CityChip({ value, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const options = [{ value: ANY, label: t('allCities') }, ...useCityOptions()];
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Chip label={label} icon={mdiMapMarkerOutline} endIcon={mdiChevronDown} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={open}
        title={t('field.city')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function FacilitiesScreen() {
  const t = useT();
  const [city, setCity] = useState(ANY);
  const [type, setType] = useState(ANY);
  const types = [{ value: ANY, label: t('allTypes') }, ...typeOptions(t)];
  const add = <Button icon={mdiPlus} title={t('add')} onPress={() => router.navigate('/facilities/add')} />;
  return (
    <Screen title={t('title')} scroll={false} footer={add}>
      <FilterChips options={types} value={type} onChange={setType}>
        <CityChip value={city} onChange={setCity} />
      </FilterChips>
      <PagedList
        query={usePagedQuery('/facilities', { city: city || undefined, type: type || undefined })}
        empty={{ icon: mdiHospitalBuilding, title: t('none'), message: t('noneHint') }}
        renderItem={(facility) => (
          <FacilityCard facility={facility} onPress={() => router.navigate(`/facilities/${facility.id}`)} />
        )}
      />
    </Screen>
  );
}
