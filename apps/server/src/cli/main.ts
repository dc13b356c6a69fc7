#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { version } from '../../../../package.json';
import { OperatorError } from '../operatorError';
import { COMMANDS, HELP } from './commands';
import { PAGES_OF, servePages } from './pageProcess';
import { readSettings } from './settings';

async function main() {
  const pagesOf = process.env[PAGES_OF];
  if (pagesOf) return servePages(pagesOf);

  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } },
    allowPositionals: true,
    strict: false,
  });
  const [name = 'help', ...given] = positionals;
  if (values.version) return console.log(version);
  if (values.help || name === 'help') return console.log(HELP);

  const command = COMMANDS.find((known) => known.name === name);
  const [option] = Object.keys(values);
  const unknown = !command ? name : option ? `--${option}` : given[command.argument ? 1 : 0];
  if (!command || unknown !== undefined) {
    throw new OperatorError(`“${unknown}” is not understood. See ngo-management --help.`);
  }
  // The database and its backups are for this account's eyes alone.
  process.umask(0o077);
  await command.run(readSettings(process.env), given[0]);
}

main().catch((error: NodeJS.ErrnoException) => {
  // An error with a code comes from the system or the database. Any other is a bug.
  const isExpected = error instanceof OperatorError || error.code !== undefined;
  console.error(isExpected ? `ngo-management: ${error.message}` : error);
  process.exit(1);
});
