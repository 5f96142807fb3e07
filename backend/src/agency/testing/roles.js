// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'GET /agency/products': {
    statuses: [401, 403, 403, 403, 200, 200, 403],
    showsPricesTo: ['otherOfficial', 'official'],
  },
  'GET /agency/products/{id}': {
    statuses: [401, 403, 403, 403, 403, 200, 403],
    showsPricesTo: ['official'],
    request: ({ product }) => ({ params: { id: product.id } }),
  },
  'PATCH /agency/products/{id}': {
    statuses: [401, 403, 403, 403, 403, 200, 403],
    showsPricesTo: ['official'],
    async request({ addProducts }) {
      const [{ id, version }] = await addProducts([{ tradeNameEn: 'Editol', agency: 'Saba Trading' }]);
      return { params: { id }, body: { version, price: 120_000, pack: '30', form: 'Capsule', leafletText: 'New' } };
    },
  },
};
