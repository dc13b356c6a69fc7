import { join } from 'node:path';
import { expect, test } from './support';
import { crowdDemo, spoilTwoChanges } from './support/crowdedOrganization';
import { findLayoutFaults, findViolations, settle } from './support/inspect';
import { SIGNED_OUT, stopsOf } from './support/tour';

const DISPLAYS = [
  { name: 'narrow', width: 320, height: 640, font: 16, colorScheme: 'light', axe: true },
  { name: 'large-text', width: 360, height: 740, font: 32, colorScheme: 'light', axe: false },
  { name: 'desktop', width: 1280, height: 800, font: 16, colorScheme: 'dark', axe: true },
] as const;

test.use({ command: 'demo' });

/** With SCREENSHOTS set to a folder, saves pictures there. */
async function photograph(page, name, { colorScheme }) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const scheme of [colorScheme === 'dark' ? 'light' : 'dark', colorScheme]) {
    await page.emulateMedia({ colorScheme: scheme });
    await settle(page);
    await page.screenshot({ path: join(folder, `${name}-${scheme}.png`) });
  }
}

for (const display of DISPLAYS) {
  test(`every screen, tab and sheet holds: ${display.name}`, async ({ server, openDevice }) => {
    test.slow();
    const { width, height, colorScheme } = display;
    const organization = await crowdDemo(server.url);
    const options = { viewport: { width, height }, colorScheme, reducedMotion: 'reduce' };
    const phone = await openDevice(undefined, { ...options, isMobile: false });
    const { page } = phone;
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: display.font } });
    await phone.relaunch();
    await expect(phone.button('Sign in').getByText('Sign in')).toHaveCSS(
      'font-size',
      `${display.font}px`,
    );

    const faults = [];
    async function inspect(name) {
      await settle(page);
      await photograph(page, `${display.name}-${name}`, display);
      const found = await findLayoutFaults(page);
      if (display.axe) found.push(...(await findViolations(page)));
      if (
        await phone
          .text(/^(This record is not here|Something went wrong|This needs a connection)$/)
          .count()
      )
        found.push('shows no record');
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    }

    for (const path of SIGNED_OUT.toReversed()) {
      await phone.visit(`/${path}`);
      await inspect(path);
    }
    await phone.signIn(organization.admin);
    await phone.see(/^Last sync /);
    await spoilTwoChanges(phone, organization);

    for (const { name, address, button, opens } of stopsOf(organization.ids)) {
      await phone.visit(address);
      if (button) await phone.tap(button);
      await inspect(name);
      for (const [index, opener] of opens.entries()) {
        await phone.button(opener).or(phone.role('checkbox', opener)).click();
        await page.getByRole('dialog').waitFor();
        await inspect(`${name}-sheet${index}`);
        await phone.answer(/^(Close|Cancel|Stay signed in)$/);
      }
      const topTabs = page.getByRole('tablist', { name: 'Sections' }).getByRole('tab');
      for (const tab of (await topTabs.all()).slice(1)) {
        await tab.click();
        await inspect(`${name}-${await tab.innerText()}`);
      }
    }
    expect(faults).toEqual([]);
  });
}
