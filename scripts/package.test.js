import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { startServerProcess } from '../backend/src/testing/serverProcess.js';
import { ROOT } from './run.js';

const exec = (cwd, file, ...args) =>
  execFileSync(file, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  'the packed file'(folder) {
    exec(ROOT, 'npm', 'pack', '--loglevel=error', '--pack-destination', folder);
    return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
  },
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it imports, serves and shows the demo`, async (t) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'drug-directory-install-'));
    const servers = [];
    t.after(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      rmSync(folder, { recursive: true });
    });
    writeFileSync(path.join(folder, 'package.json'), '{}');
    writeFileSync(path.join(folder, 'list.csv'), 'Trade name,Scientific name\nTihamol 500 mg,Paracetamol\n');
    exec(folder, 'npm', 'install', '--no-audit', '--no-fund', sourceIn(folder));
    const command = path.join(folder, 'node_modules/.bin/drug-directory');
    assert.equal(JSON.parse(exec(folder, command, 'import', 'list.csv', '--json')).added, 1);

    for (const mode of ['serve', 'demo']) {
      const server = await startServerProcess({}, { command: [command, mode], cwd: folder });
      servers.push(server);
      const { results } = (await server.call('GET', '/search?q=paracetamol')).body;
      assert.equal(results.length > 1, mode === 'demo');
      assert.notEqual(results.length, 0);

      const page = await (await fetch(`${server.url}/products/1`, { headers: { accept: 'text/html' } })).text();
      const files = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, file]) => file);
      const bundle = await (await fetch(server.url + files.find((file) => file.includes('/js/')))).text();
      const fonts = bundle.match(/\/assets\/[^"]+\.ttf/g);
      for (const file of [...files, ...fonts, '/worker.js'])
        assert.equal((await fetch(server.url + file)).status, 200, file);
    }
  });
}
