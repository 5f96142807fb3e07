import { startTestApp } from '../../testing/testApp.js';

export const DAY_MS = 86_400_000;

/** The real app with one priced product, on a clock that the test moves, for users who buy from `store`. */
export async function startShop(t, store, config) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2030-01-01') });
  const server = await startTestApp(t, config);
  const [product] = await server.addProducts([{ tradeNameEn: 'Sabadol', price: 125_000 }]);
  return {
    ...server,
    pass: (milliseconds) => t.mock.timers.tick(milliseconds),
    /** `granted`, or the refusal's code. */
    async verify(as, receipt) {
      const { body } = await server.call('POST', '/purchases/verify', { as, body: { store, receipt } });
      return body.token ? 'granted' : body.code;
    },
    async seesPrice(as) {
      const { body } = await server.call('GET', `/products/${product.id}`, { as });
      if (body.code) throw new Error(body.message);
      return body.price === 125_000;
    },
  };
}
