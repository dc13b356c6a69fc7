import { expect, type Page } from '@playwright/test';
import { findViolations, settle } from './inspect';

/** One phone. Its locators see only the screen in front, not those left open behind it. */
export class Device {
  constructor(readonly page: Page) {}

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  /** A card or menu row, by part of its text. */
  row(text) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  /** Opens a bottom tab. For a top tab of the same name, use `role('tab', name).first()`. */
  tab(name) {
    return this.role('tab', name).last().click();
  }

  choose(label) {
    return this.role('radio', label).click();
  }

  /** Answers the dialog or sheet that is open. */
  answer(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async see(text) {
    await expect(this.text(text).first()).toBeVisible();
  }

  async seeNo(text) {
    await expect(this.text(text)).toHaveCount(0);
  }

  async setOffline(offline) {
    // Until the service worker holds the app, it could not be loaded again offline.
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(offline);
  }

  /** Reloads the page, as if the app had been killed. It works offline too. */
  async relaunch() {
    await this.page.reload();
  }

  /** Goes to an address without loading the app again. */
  visit(address) {
    return this.page.evaluate((to) => {
      history.replaceState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
  }

  async signIn({ email, password }) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
  }

  /** Fails on any WCAG A or AA violation, for a state that the tour of every screen does not reach. */
  async checkScreen(name) {
    await settle(this.page);
    expect.soft(await findViolations(this.page), name).toEqual([]);
  }
}
