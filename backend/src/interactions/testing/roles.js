import { addPairs } from './pairs.js';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'GET /interactions': {
    statuses: [200, 200, 200, 200, 200, 200, 200],
    async request({ db }) {
      const [{ scientificA, scientificB }] = await addPairs(db, [['Warfarin', 'Aspirin']]);
      return { query: { a: scientificA, b: scientificB } };
    },
  },
};
