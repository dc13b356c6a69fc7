// npm's `prepare` step: builds what `npm pack` and an install from git put in the package.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync, realpathSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = 'apps/server/dist';

// npm also runs `prepare` after an install in the checkout, which needs no package.
const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
if (command !== 'pack' && command !== 'publish' && realpathSync(project) === realpathSync('.')) {
  process.exit();
}

// npm would leave a link to its temporary clone in place of the package.
if (process.env.npm_config_global === 'true' && !existsSync('node_modules')) {
  console.error('Install from git without --global, or run `npm pack` in a clone.');
  process.exit(1);
}

// Standard output is left to `npm pack`, which prints the tarball's name there.
execSync('npm run -s prestart', { stdio: ['ignore', process.stderr, process.stderr] });

// With everything but native code in one file, the package runs the versions that were tested.
const { build } = await import('esbuild');
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const { metafile } = await build({
  entryPoints: ['apps/server/src/cli/main.ts'],
  outfile: `${OUTPUT}/cli/main.js`,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: [...Object.keys(dependencies), 'pg-native'],
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  metafile: true,
});

const bundled = new Set(
  Object.keys(metafile.inputs).flatMap(
    (path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  ),
);
const notices = [...bundled].sort().map((folder) => {
  const { name, version, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  return `${name} ${version} (${license})\n\n${file ? readFileSync(join(folder, file), 'utf8') : ''}`;
});
writeFileSync(`${OUTPUT}/third-party-licenses.txt`, notices.join(`\n${'-'.repeat(80)}\n`));
