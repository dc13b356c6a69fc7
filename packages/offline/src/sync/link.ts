import type { SignedInApi } from '../api/signedInApi';
import type { Repairs } from '../outbox/repairs';
import type { Ports } from '../ports';
import type { Store } from '../store/store';
import type { Pace } from './pace';

export interface Activity {
  phase: 'pushing' | 'pulling';
  /** From 0 to 1. */
  progress: number;
}

/** What one sync works with: one user, one database, one server. */
export interface Link {
  ports: Ports;
  store: Store;
  api: SignedInApi;
  pushPace: Pace;
  pullPace: Pace;
  signal: AbortSignal;
  repair<T>(work: (repairs: Repairs) => Promise<T>): Promise<T>;
  report(activity: Activity): void;
}
