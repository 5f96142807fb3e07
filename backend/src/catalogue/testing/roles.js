const request = () => ({ query: { since: 0 } });

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'GET /catalogue/delta': { statuses: [200, 200, 200, 200, 200, 200, 200], request },
  'GET /catalogue/clinical': { statuses: [200, 200, 200, 200, 200, 200, 200], request },
  'GET /catalogue/interactions': { statuses: [200, 200, 200, 200, 200, 200, 200], request },
  'GET /catalogue/prices': { statuses: [401, 403, 200, 403, 403, 403, 403], request },
  'GET /catalogue/leaflets': { statuses: [401, 403, 200, 403, 403, 403, 403], request },
  'GET /products/{id}': {
    statuses: [200, 200, 200, 200, 200, 200, 200],
    request: ({ product }) => ({ params: { id: product.id } }),
  },
};
