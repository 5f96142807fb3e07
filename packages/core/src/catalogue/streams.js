/** The parts of the catalogue that sync on cursors of their own, with the tables that each fills. */
export const STREAMS = {
  directory: { path: '/catalogue/delta', tables: ['scientificNames', 'agencies', 'manufacturers', 'products'] },
  clinical: { path: '/catalogue/clinical', tables: ['terms', 'clinicalLinks'] },
  interactions: { path: '/catalogue/interactions', tables: ['interactions'] },
  prices: { path: '/catalogue/prices', tables: ['prices'], paid: true },
  leaflets: { path: '/catalogue/leaflets', tables: ['leaflets'], paid: true },
};
