import {
  mdiAlertOutline,
  mdiBriefcaseOutline,
  mdiClipboardListOutline,
  mdiCogOutline,
  mdiEmoticonSickOutline,
  mdiFactory,
  mdiFlaskOutline,
  mdiHeartPulse,
  mdiHospitalBuilding,
  mdiPill,
  mdiPrescription,
  mdiShapeOutline,
  mdiStethoscope,
  mdiTruckOutline,
} from '@mdi/js';

export const MAIN_TILES = [
  { name: 'tradeNames', href: '/products', icon: mdiPill, tone: 'primary', table: 'products' },
  {
    name: 'scientificNames',
    href: '/scientific-names',
    icon: mdiFlaskOutline,
    tone: 'violet',
    table: 'scientificNames',
  },
];

export const OTHER_TILES = [
  { name: 'agencies', href: '/agencies', icon: mdiTruckOutline, tone: 'success' },
  { name: 'manufacturers', href: '/manufacturers', icon: mdiFactory, tone: 'teal' },
  { name: 'categories', href: '/categories', icon: mdiShapeOutline, tone: 'violet' },
  { name: 'indications', href: '/indications', icon: mdiStethoscope, tone: 'primary' },
  { name: 'sideEffects', href: '/side-effects', icon: mdiEmoticonSickOutline, tone: 'warning' },
  { name: 'interactions', href: '/interactions', icon: mdiAlertOutline, tone: 'danger' },
  { name: 'diseaseCategories', href: '/disease-categories', icon: mdiHeartPulse, tone: 'rose' },
  { name: 'prescriptions', href: '/prescriptions', icon: mdiPrescription, tone: 'teal' },
  { name: 'facilities', href: '/facilities', icon: mdiHospitalBuilding, tone: 'success' },
  { name: 'jobs', href: '/jobs', icon: mdiBriefcaseOutline, tone: 'warning' },
  { name: 'orders', href: '/orders', icon: mdiClipboardListOutline, tone: 'primary' },
  { name: 'settings', href: '/settings', icon: mdiCogOutline, tone: 'primary' },
];
