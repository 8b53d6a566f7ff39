import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';
import { LAUNCH_OPTIONS } from './chromium';
import { Driver } from './driver';

/** Serves dist/web on loopback and runs a task, which can open fresh installs of it at a phone's size. */
export async function withWebBuild(
  task: (install: (options?: BrowserContextOptions) => Promise<Driver>) => Promise<void>,
) {
  const server = createServer(sirv('dist/web'));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const contexts: BrowserContext[] = [];
  try {
    await task(async (options) => {
      // A profile on disk, as users have. A private one keeps its files in another process, at a cost per read.
      const context = await chromium.launchPersistentContext('', {
        ...LAUNCH_OPTIONS,
        viewport: { width: 390, height: 844 },
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      return new Driver(page);
    });
  } finally {
    for (const context of contexts) await context.close();
    server.close();
  }
}
