export interface Commit {
  orgId: string;
  /** The audiences whose rows changed. Absent when it may be any of them. */
  audiences?: string[];
}

/** Tells waiting devices of commits, in this process or another. */
export interface CommitFeed {
  publish(commit: Commit): void;
  /** Gives a function that stops listening. */
  subscribe(orgId: string, listener: (commit: Commit) => void): () => void;
}
