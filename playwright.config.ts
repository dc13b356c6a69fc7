import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const chromium = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
  .find(existsSync);
const executablePath = process.env.CHROMIUM ?? chromium;
if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM to a browser’s path.');

export default defineConfig({
  testDir: 'tests/e2e',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: { executablePath }, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
