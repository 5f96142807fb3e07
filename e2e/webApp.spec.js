import { expect, shown, test } from './support/index.js';

test.use({ serviceWorkers: 'allow' });

const cachedAddresses = async () => {
  const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
  return kept.flat().map((request) => request.url);
};

test('the web app opens offline after one visit, and its worker keeps no answer of the API', async ({
  page,
  context,
  server,
  signInAs,
}) => {
  const [product] = (await server.app.catalogue.current()).products.values();
  await signInAs('paid');
  const synced = page.waitForResponse(/catalogue\/interactions/);
  await page.goto('/');
  await synced;
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  server.fail({ offline: true });
  await context.setOffline(true);
  const offline = await context.newPage();
  const response = await offline.goto(`/products/${product.id}`);

  expect(response.fromServiceWorker()).toBe(true);
  await expect(shown(offline, product.tradeNameEn).first()).toBeVisible();
  await expect(shown(offline, /Offline — data as of/)).toBeVisible();
  expect((await offline.evaluate(cachedAddresses)).filter((address) => address.includes('/api/'))).toEqual([]);
});

test('pages carry security headers, and an unknown API address is no page', async ({ request }) => {
  const get = (address) => request.get(address, { headers: { accept: 'text/html' } });
  const headers = (await get('/scientific-names/1')).headers();
  expect(headers['content-security-policy']).toContain("script-src 'self'");
  expect(headers['x-frame-options']).toBe('SAMEORIGIN');
  expect(await (await get('/api/nothing')).json()).toMatchObject({ code: 'not_found' });
});
