import { demo } from './demo';
import { backUp, createOrganization, resetAdmin, restore } from './recovery';
import { serve } from './serve';
import { SETTING_NAMES, type Settings } from './settings';

interface Command {
  name: string;
  argument?: string;
  summary: string;
  run(settings: Settings, argument?: string): Promise<void>;
}

export const COMMANDS: Command[] = [
  { name: 'serve', summary: 'Run the API and the browser app', run: serve },
  { name: 'demo', summary: 'Run a sample organization, kept in memory', run: demo },
  {
    name: 'create-org',
    summary: 'Print a set-up link for another organization',
    run: createOrganization,
  },
  {
    name: 'reset-admin',
    argument: 'EMAIL',
    summary: 'Print a password reset code for an administrator',
    run: resetAdmin,
  },
  {
    name: 'backup',
    argument: '[FILE]',
    summary: 'Copy the database, also while it is being served',
    run: backUp,
  },
  {
    name: 'restore',
    argument: 'FILE',
    summary: 'Replace the database with a backup; stop the server first',
    run: restore,
  },
];

export const HELP = [
  'Usage: ngo-management COMMAND',
  '',
  ...COMMANDS.map(
    ({ name, argument = '', summary }) => `  ${name} ${argument}`.padEnd(22) + summary,
  ),
  '  --help, --version',
  '',
  'Settings are environment variables, described in docs/operator.md:',
  SETTING_NAMES.join(' ')
    .replace(/(.{1,76})( |$)/g, '  $1\n')
    .trimEnd(),
].join('\n');
