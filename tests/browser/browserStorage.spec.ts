import { once } from 'node:events';
import { createServer } from 'node:http';

import { aVehicle } from '../support/records';
import { inDialog, inSettings } from './support/account';
import { button, expect, fillIn, openTab, openWith, shown, test } from './support/app';

const poolNames = (page) =>
  page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const heads = await Array.fromAsync(pool.values(), async (handle) =>
      (await handle.getFile())
        .slice(0, 512)
        .text()
        .catch(() => 'changing'),
    );
    return heads.map((head) => head.split('\0')[0]).filter(Boolean);
  });

test("erasing a log frees its places in the browser's pool, time after time", async ({ page }) => {
  await page.goto('/');
  for (let times = 0; times < 6; times++) {
    await button(page, 'Use on this device only').click();
    await inSettings(page, "Erase this device's data");
    await inDialog(page, 'Delete').click();
  }
  await expect.poll(() => poolNames(page)).toEqual([]);
});

test('a log is found again without its pointer, and a browser that may clear it says so', async ({ page }) => {
  await page.addInitScript(() =>
    Object.assign(navigator.storage, { persist: async () => false, persisted: async () => false }),
  );
  await openWith(page, { vehicle: [aVehicle()] }, { path: '/health' });
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await expect(shown(page, 'Clio')).toBeVisible();
  await openTab(page, 'More');
  await expect(shown(page, /^This browser may clear your log/)).toBeVisible();
});

test('a full device says so, and the entry is saved once there is room', async ({ page, context, server }) => {
  await openWith(page, { vehicle: [aVehicle()] }, { path: '/expense' });
  await fillIn(page, { Amount: 7, Note: 'x'.repeat(5000) });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await page.reload();
  await fillIn(page, { Amount: 7, Note: 'y'.repeat(5000) });
  await button(page, 'Save').click();
  await expect(shown(page, /^This device's storage is full/)).toBeVisible();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await button(page, 'Save').click();
  await expect(shown(page, '€7.00')).toBeVisible();
});

test('a transparent PNG stays transparent', async ({ page }) => {
  await openWith(page, { vehicle: [aVehicle()] }, { path: '/maintenance' });
  const clear = await page.evaluate(() => document.createElement('canvas').toDataURL().split(',')[1]);
  await button(page, 'Add an invoice photo or PDF').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'scan.png', mimeType: 'image/png', buffer: Buffer.from(clear, 'base64') });
  const pixel = await button(page, /^Open /)
    .locator('img')
    .evaluate(async (image) => {
      await image.decode();
      const canvas = document.createElement('canvas').getContext('2d');
      canvas.drawImage(image, 0, 0);
      return [...canvas.getImageData(0, 0, 1, 1).data];
    });
  expect(pixel).toEqual([0, 0, 0, 0]);
});

test.describe('with the offline worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a reload brings a new version, and the stored one while the server is down', async ({ page, server }) => {
    let state = 'first';
    const proxy = createServer(async ({ url, headers: { accept } }, response) => {
      if (state === 'down') return response.writeHead(502).end();
      const answer = await fetch(server.url + url, { headers: { accept } });
      const type = answer.headers.get('content-type');
      response.writeHead(answer.status, { 'content-type': type });
      response.end(
        type.includes('html')
          ? (await answer.text()).replace('<body', `<body id="${state}"`)
          : Buffer.from(await answer.arrayBuffer()),
      );
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    try {
      await page.goto(`http://127.0.0.1:${proxy.address().port}`);
      await page.evaluate(() => navigator.serviceWorker.ready);
      for (const [next, expected] of [
        ['first', 'first'],
        ['second', 'second'],
        ['down', 'first'],
      ]) {
        state = next;
        await page.reload();
        await button(page, 'Use on this device only').waitFor();
        expect(await page.evaluate(() => [document.body.id, !!navigator.serviceWorker.controller])).toEqual([
          expected,
          true,
        ]);
      }
    } finally {
      proxy.close().closeAllConnections();
    }
  });
});
