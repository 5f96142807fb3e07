import { ProductPicker } from '@features/search';
import { mdiAccountMultipleOutline, mdiFlagOutline, mdiForumOutline, mdiHospitalBuilding, mdiPill } from '@mdi/js';
import { ModeratorScreen, Rows } from '@shared/components';
import { router } from 'expo-router';
import { useState } from 'react';
import { useT } from './translations';

const SECTIONS = {
  reports: { icon: mdiFlagOutline, tone: 'danger' },
  products: { icon: mdiPill, tone: 'primary' },
  users: { icon: mdiAccountMultipleOutline, tone: 'violet' },
  facilities: { icon: mdiHospitalBuilding, tone: 'teal' },
  posts: { icon: mdiForumOutline, tone: 'rose' },
};

export function StaffScreen() {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const open = (section) => (section === 'products' ? setPicking(true) : router.navigate(`/staff/${section}`));
  const rows = Object.entries(SECTIONS).map(([section, look]) => ({
    ...look,
    title: t(`${section}.title`),
    subtitle: t(`${section}.about`),
    onPress: () => open(section),
  }));
  return (
    <ModeratorScreen title={t('title')}>
      <Rows rows={rows} />
      <ProductPicker
        visible={picking}
        title={t('products.title')}
        onSelect={({ id }) => router.navigate(`/staff/products/${id}`)}
        onClose={() => setPicking(false)}
      />
    </ModeratorScreen>
  );
}
