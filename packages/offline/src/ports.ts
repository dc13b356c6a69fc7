import type { Cell } from '@ngo/domain';

/** One SQLite connection. The engine runs its own transactions, and only reads may overlap. */
export interface Sql {
  exec(sql: string): Promise<void>;
  run(sql: string, params?: Cell[]): Promise<void>;
  all<T>(sql: string, params?: Cell[]): Promise<T[]>;
  close(): Promise<void>;
}

export interface Databases {
  /** How many can exist at once, where there is a limit. */
  most?: number;
  open(name: string): Promise<Sql>;
  remove(name: string): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  headers: Record<string, unknown>;
  /** Parsed JSON, or text when it is not JSON. */
  body: unknown;
}

/** Resolves with a reply of any status. Rejects when none came, with `code` ETIMEDOUT if time ran out. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

export interface Clock {
  now(): number;
  /** Gives a function that cancels the timer. */
  after(ms: number, callback: () => void): () => void;
}

export interface Connectivity {
  isOnline(): boolean;
  onChange(listener: () => void): () => void;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Ports {
  databases: Databases;
  http: Http;
  clock: Clock;
  connectivity: Connectivity;
  secrets: Secrets;
  newId(): string;
  /** Gets a fixed code, never a message, so that nothing personal can reach a crash report. */
  reportError(code: string): void;
}
