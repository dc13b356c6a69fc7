/** What typed text turned out to mean, or why it has no single meaning. */
export type Reading<T> = { value: T } | { problem: string };
