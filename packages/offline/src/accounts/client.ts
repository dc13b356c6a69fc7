import { scopeReply, tokensReply, type Scope, type Tokens } from '@ngo/domain';
import * as z from 'zod';
import { Api } from '../api/api';
import { CallError } from '../api/callError';
import { readServerAddress } from '../api/serverAddress';
import { SignedInApi } from '../api/signedInApi';
import { Observable } from '../observable';
import { releaseSending } from '../outbox/attempts';
import { countEntries, readEntries } from '../outbox/entries';
import { journalMarks } from '../outbox/journal';
import type { Ports } from '../ports';
import { NEW_DEVICE, readSettings, writeSettings } from '../store/settings';
import { Store } from '../store/store';
import { lostMarks } from '../sync/restore';
import { readClock, type ClockReading } from '../sync/serverClock';
import { readStatus } from '../sync/status';
import type { SessionEnd } from '../sync/syncer';
import { Vault, databaseName, type Account } from './vault';
import { Workspace } from './workspace';

export type ClientState =
  | { phase: 'starting' }
  | { phase: 'signed_out'; lastServer?: string; ended?: SessionEnd; keptChanges?: number }
  | { phase: 'signed_in'; account: Account; workspace: Workspace };

const loginReply = tokensReply.extend({ server_time: z.iso.datetime() });

function noRoomBesides(others: Account[]) {
  const names = others.map(({ name }) => name).join(', ');
  return new CallError(
    'no_room',
    `This device keeps the work of ${names}, and has no room for another user. One of them must sign in, sync and sign out first.`,
  );
}

/** A device: who is signed in, and the databases that its users have left on it. */
export class Client {
  readonly state = new Observable<ClientState>({ phase: 'starting' });
  private readonly vault: Vault;
  private leaving?: Promise<void>;

  constructor(private readonly ports: Ports) {
    this.vault = new Vault(ports.secrets);
  }

  /** Opens the last session. It needs no network, and syncs only once the workspace is told to. */
  async start() {
    const session = await this.vault.get('session');
    if (session) await this.enter(session.account, session.tokens);
    else this.state.set({ phase: 'signed_out', lastServer: await this.vault.get('lastServer') });
  }

  /** Calls that need no sign-in: set-up, reset and activation. */
  apiAt(address: string): Api {
    return new Api(this.ports.http, readServerAddress(address));
  }

  async signIn(address: string, body: { email: string; password: string }) {
    await this.leaving;
    const api = this.apiAt(address);
    const { server_time, ...tokens } = await api.call('POST', '/auth/login', {
      body,
      reply: loginReply,
    });
    const clock = readClock(server_time, this.ports.clock.now());
    const token = tokens.access_token;
    const scope = await api.call('GET', '/me/scope', { token, reply: scopeReply });
    const { user, organization } = scope;
    const account = {
      server: api.server,
      userId: user.id,
      orgId: organization.id,
      name: user.name,
    };
    const others = await this.vault.accountsBesides(account);
    if (others.length >= (this.ports.databases.most ?? Infinity)) throw noRoomBesides(others);
    await this.vault.set('accounts', [...others, account]);
    await this.vault.set('lastServer', api.server);
    await this.enter(account, tokens, { scope, clock });
  }

  /** Clears the user's data only if their Outbox is empty. Otherwise it stays, for them alone. */
  signOut(ended?: SessionEnd): Promise<void> {
    return (this.leaving ??= this.leave(ended).finally(() => (this.leaving = undefined)));
  }

  /** For an administrator: the changes that colleagues left unsent on this device. */
  async changesLeftByOthers() {
    const state = this.state.get();
    if (state.phase !== 'signed_in' || state.workspace.status.get().scope.user.role !== 'admin') {
      return [];
    }
    const left = [];
    for (const account of await this.vault.accountsBesides(state.account)) {
      if (account.server !== state.account.server || account.orgId !== state.account.orgId)
        continue;
      const entries = await (await this.openStore(account)).close(readEntries);
      if (entries?.length) left.push({ account, entries });
    }
    return left;
  }

  private async openStore(account: Account) {
    return Store.open(await this.ports.databases.open(databaseName(account)));
  }

  private async enter(
    account: Account,
    tokens: Tokens,
    fresh?: { scope: Scope; clock: ClockReading },
  ) {
    const store = await this.openStore(account);
    const stored = await store.write(async (sql) => {
      const isNew = !(await readSettings(sql)).device;
      if (isNew && !fresh) return undefined;
      if (isNew) await writeSettings(sql, { ...NEW_DEVICE, ...fresh, device: this.ports.newId() });
      else if (fresh) await writeSettings(sql, { clock: fresh.clock });
      await releaseSending(sql);
      return readStatus(sql);
    });
    if (!stored) {
      // The keychain outlives the app's files, as after a reinstall.
      await store.close();
      await this.vault.set('session', undefined);
      return this.state.set({ phase: 'signed_out', lastServer: account.server });
    }

    if (fresh) await this.vault.set('session', { account, tokens });
    const api: SignedInApi = new SignedInApi(
      this.apiAt(account.server),
      tokens,
      async (renewed) => {
        const state = this.state.get();
        const isCurrent =
          state.phase === 'signed_in' && state.workspace.api === api && !this.leaving;
        if (isCurrent) await this.vault.set('session', { account, tokens: renewed });
      },
    );
    const endSession = (ended: SessionEnd) =>
      void this.signOut(ended).catch(() => this.ports.reportError('sign_out_failed'));
    const workspace = new Workspace(this.ports, store, api, stored, endSession);
    this.state.set({ phase: 'signed_in', account, workspace });
  }

  /** Whether a restored server may lack changes that only this device can send again. */
  private async serverLostChanges({ store, api }: Workspace, whenUnknown: boolean) {
    const marks = await store.read(journalMarks);
    if (marks.length === 0) return false;
    if (!this.ports.connectivity.isOnline()) return whenUnknown;
    return lostMarks(api.anonymous, marks, 5_000).then(
      (lost) => lost.length > 0,
      () => whenUnknown,
    );
  }

  private async leave(ended?: SessionEnd) {
    const state = this.state.get();
    if (state.phase !== 'signed_in') return;
    const { account, workspace } = state;
    await workspace.stop();
    const needed = await this.serverLostChanges(workspace, !!ended);
    const { unsent = 0, rejected = 0 } = (await workspace.store.close(countEntries)) ?? {};
    const keptChanges = unsent + rejected;
    try {
      await this.vault.set('session', undefined);
      if (keptChanges === 0 && !needed) {
        await this.ports.databases.remove(databaseName(account));
        await this.vault.set('accounts', await this.vault.accountsBesides(account));
      }
    } finally {
      this.state.set({ phase: 'signed_out', lastServer: account.server, ended, keptChanges });
    }
    if (ended) return;
    // Without a network the token, now on no device, simply runs out.
    const body = { refresh_token: workspace.api.refreshToken };
    workspace.api.anonymous.call('POST', '/auth/logout', { body }).catch(() => {});
  }
}
