export const REQUEST_STATUSES = ['open', 'in_progress', 'on_hold', 'resolved', 'rejected'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

const MOVES: Record<RequestStatus, RequestStatus[]> = {
  open: ['in_progress', 'on_hold', 'rejected'],
  in_progress: ['on_hold', 'resolved'],
  on_hold: ['in_progress', 'rejected'],
  resolved: [],
  rejected: [],
};

export const nextStatuses = (from: RequestStatus) => MOVES[from];

export const isFinal = (status: RequestStatus) => MOVES[status].length === 0;

/** The statuses in which a request counts as open. */
export const OPEN_STATUSES = REQUEST_STATUSES.filter((status) => !isFinal(status));
