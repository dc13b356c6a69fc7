// Builds the browser app unless it is newer than everything it is made from.
import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SOURCES = ['apps/mobile', 'packages', 'package-lock.json'];
const NOT_SOURCES = /^(\..*|node_modules|dist|android|ios|__tests__|test)$/;

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCES.test(name));
  return Math.max(0, ...names.map((name) => lastChange(join(path, name))));
}

if (lastChange('apps/mobile/dist/index.html') < Math.max(...SOURCES.map(lastChange))) {
  execSync('npm run build:web -w @ngo/mobile', { stdio: 'inherit' });
}
