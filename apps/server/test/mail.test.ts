import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serveCommand } from './support/command';

async function startMailServer(host = '127.0.0.1') {
  const letters = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      done(password === 'p@ss' ? null : new Error('No'), { user: username }),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('gone') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).replaceAll('=\r\n', '');
      const [code] = /^\w{3}-\w{3}-\w{3}/m.exec(body);
      letters.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        body,
        code,
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://office%40example.org:p%40ss@${host}:${smtp.server.address().port}`;
  const server = await serveCommand({ SMTP_URL, PUBLIC_URL: 'https://ngo.example.org' });
  const letter = (place) => vi.waitUntil(() => letters[place], 10_000);
  return { ...server, admin: await server.guest.setUp(), letters, letter };
}

test('invitations and resets arrive by e-mail, and their codes work', async () => {
  const { admin, guest, letters, letter, stop } = await startMailServer();
  const email = 'ravi@example.org';
  await admin.ok('POST', '/users', {
    name: 'Ravi\r\nBcc: <spy@example.org>,',
    email,
    role: 'field',
  });
  const invitation = await letter(0);
  expect(invitation).toMatchObject({ from: 'office@example.org', to: [email] });
  expect(invitation.body).toContain('https://ngo.example.org');
  await guest.activate(email, invitation.code);

  const unknown = await guest.ok('POST', '/auth/reset', { email: 'nobody@example.org' });
  expect(await guest.ok('POST', '/auth/reset', { email })).toEqual(unknown);
  await guest.logIn(email);
  await guest.activate(email, (await letter(1)).code, 'a new password');
  await guest.logIn(email, 'a new password');

  await guest.ok('POST', '/auth/reset', { email });
  await stop();
  expect(letters.map(({ to }) => to)).toEqual([[email], [email], [email]]);
});

test('when mail fails the administrator still has the code, and the log no address', async () => {
  const { admin, guest, stop } = await startMailServer();
  const { code } = await admin.invite('gone@example.org');
  await guest.activate('gone@example.org', code);
  const { stdout } = await stop();
  expect(stdout).toContain('mail failed');
  expect(stdout).not.toContain('gone@');
});

test('no code goes unencrypted to a mail server that is not named as this machine', async () => {
  // This address still leads to the test's own mail server, which offers no TLS.
  const { admin, letters, stop } = await startMailServer('0.0.0.0');
  await admin.invite('ravi@example.org');
  expect((await stop()).stdout).toContain('"code":"ETLS"');
  expect(letters).toEqual([]);
});
