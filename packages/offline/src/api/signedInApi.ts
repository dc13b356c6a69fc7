import { tokensReply, type Tokens } from '@ngo/domain';
import type { Api, CallOptions, Method } from './api';
import { hasCode, noAnswer } from './callError';

/** Calls as one user. A refused token is refreshed once, and one refresh runs at a time. */
export class SignedInApi {
  private refreshing?: Promise<void>;

  constructor(
    readonly anonymous: Api,
    private tokens: Tokens,
    private readonly saveTokens: (tokens: Tokens) => Promise<void>,
  ) {}

  get refreshToken() {
    return this.tokens.refresh_token;
  }

  async call<T = unknown>(method: Method, path: string, options: CallOptions<T> = {}): Promise<T> {
    const send = () =>
      this.anonymous.call(method, path, { ...options, token: this.tokens.access_token });
    const used = this.tokens;
    try {
      return await send();
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
    }
    if (this.tokens === used) await (this.refreshing ??= this.refresh());
    // A new token can run out while the app is suspended. Only a refused refresh signs out.
    return send().catch((error: unknown) => {
      throw hasCode(error, 'unauthorized') ? noAnswer('timeout') : error;
    });
  }

  async changePassword(body: { current_password: string; password: string }) {
    await this.adopt(await this.call('POST', '/me/password', { body, reply: tokensReply }));
  }

  private async refresh() {
    const used = this.tokens;
    try {
      const body = { refresh_token: used.refresh_token };
      await this.adopt(
        await this.anonymous.call('POST', '/auth/refresh', { body, reply: tokensReply }),
      );
    } catch (error) {
      // A change of password may have replaced the tokens meanwhile.
      if (this.tokens === used) throw error;
    } finally {
      this.refreshing = undefined;
    }
  }

  private async adopt(tokens: Tokens) {
    this.tokens = tokens;
    await this.saveTokens(tokens);
  }
}
