import { test as base, expect } from '@playwright/test';
import { setUpOrganization, type Account } from '../../support/api';
import { Device } from './device';
import { ServerProcess } from './server';

const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };

interface Fixtures {
  /** What the server runs: `serve`, or `demo` for the sample organization. */
  command: string;
  /** A new server for each test, with no organization. */
  server: ServerProcess;
  /** The administrator of a new organization on that server. */
  admin: Account;
  /** A new phone. With an account, it is signed in and on Home; options go to its browser context. */
  openDevice: (account?: Account, options?: object) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  command: ['serve', { option: true }],
  server: async ({ command }, use) => {
    const server = new ServerProcess(command);
    await server.start();
    await use(server);
    await server.dispose();
  },
  admin: async ({ server }, use) => use(await setUpOrganization(server.url)),
  openDevice: async ({ browser, server }, use) => {
    const contexts = [];
    const uncaught = [];
    await use(async (account, options) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (event) => uncaught.push(event.error().stack));
      const device = new Device(await context.newPage());
      await device.page.goto('/');
      if (account) {
        await device.signIn(account);
        await device.see(/^Last sync /);
      }
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
export { PASSWORD } from '../../support/api';
