import type { Tokens } from '@ngo/domain';
import { v5 as nameBasedId } from 'uuid';
import type { Secrets } from '../ports';

/** A user who has a database on this device. */
export interface Account {
  server: string;
  userId: string;
  orgId: string;
  name: string;
}

interface Contents {
  session: { account: Account; tokens: Tokens };
  accounts: Account[];
  lastServer: string;
}

export const databaseName = ({ server, userId }: Account) =>
  `ngo-${nameBasedId(`${server}/${userId}`, nameBasedId.URL)}.db`;

/** What is kept outside any user's database. */
export class Vault {
  constructor(private readonly secrets: Secrets) {}

  async get<K extends keyof Contents>(key: K): Promise<Contents[K] | undefined> {
    const text = await this.secrets.get(key);
    return text ? (JSON.parse(text) as Contents[K]) : undefined;
  }

  set<K extends keyof Contents>(key: K, value: Contents[K] | undefined): Promise<void> {
    return value ? this.secrets.set(key, JSON.stringify(value)) : this.secrets.remove(key);
  }

  async accountsBesides(account: Account): Promise<Account[]> {
    const accounts = (await this.get('accounts')) ?? [];
    return accounts.filter((other) => databaseName(other) !== databaseName(account));
  }
}
