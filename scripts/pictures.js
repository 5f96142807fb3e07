// Makes the README's pictures from the sample catalogue. Needs the web export: `npm run build`.
import { fileURLToPath } from 'node:url';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '@drug-directory/backend/demo/sample.js';
import { startStandIn } from '@drug-directory/backend/testing/standIn.js';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { keepToken, launchOptions, phone } from '../e2e/support/browser.js';

const SETTLE_MS = 1000;

const TOURS = [
  { locale: 'en', colorScheme: 'light', list: 'Scientific names', name: /^Paracetamol, /, sort: 'Per unit' },
  { locale: 'ar', colorScheme: 'dark', list: 'الأسماء العلمية', name: /^باراسيتامول, /, sort: 'سعر الوحدة' },
];

async function tour(page, { locale, list, name, sort }) {
  async function picture(screen) {
    await page.waitForTimeout(SETTLE_MS);
    const file = fileURLToPath(new URL(`../docs/images/${screen}-${locale}.png`, import.meta.url));
    await sharp(await page.screenshot())
      .png({ palette: true, colours: 128, dither: 0 })
      .toFile(file);
  }

  await Promise.all([page.waitForResponse(/catalogue\/interactions/), page.goto('/')]);
  await page.getByRole('link', { name: list }).click();
  await picture('scientific-names');
  await page.getByRole('searchbox').fill('paracetamol');
  await page.getByRole('link', { name }).click();
  await page.getByRole('button', { name: sort }).click();
  await picture('trade-names');
  await page.getByRole('link', { name: /48/ }).first().click();
  await picture('product');
  await page.goto('/');
  await picture('home');
}

const server = await startStandIn();
const browser = await chromium.launch(launchOptions);
try {
  const body = { login: SAMPLE_ACCOUNTS.paid.login, password: SAMPLE_PASSWORD };
  const { token } = (await server.call('POST', '/auth/sign-in', { body })).body;
  for (const { locale, colorScheme, ...steps } of TOURS) {
    const context = await browser.newContext({
      ...phone,
      locale,
      colorScheme,
      baseURL: server.url,
      deviceScaleFactor: 2,
    });
    await keepToken(context, token);
    await tour(await context.newPage(), { locale, ...steps });
  }
} finally {
  await browser.close();
  await server.close();
}
