import { ProductPicker } from '@features/search';
import { mdiAccountMultipleOutline, mdiFlagOutline, mdiForumOutline, mdiHospitalBuilding, mdiPill } from '@mdi/js';
import { Card, ListRow } from '@shared/components';
import { router } from 'expo-router';
import { useState } from 'react';
import { ModeratorScreen } from './ModeratorScreen';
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
  const open = (section) => (section === 'products' ? setPicking(true) : router.push(`/staff/${section}`));
  return (
    <ModeratorScreen title={t('title')}>
      <Card flush>
        {Object.entries(SECTIONS).map(([section, look]) => (
          <ListRow
            key={section}
            {...look}
            title={t(`${section}.title`)}
            subtitle={t(`${section}.about`)}
            onPress={() => open(section)}
          />
        ))}
      </Card>
      <ProductPicker
        visible={picking}
        title={t('products.title')}
        onSelect={({ id }) => router.push(`/staff/products/${id}`)}
        onClose={() => setPicking(false)}
      />
    </ModeratorScreen>
  );
}
