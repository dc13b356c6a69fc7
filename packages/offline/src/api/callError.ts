/** A call to the server that did not succeed. It holds neither the request nor its token. */
export class CallError extends Error {
  constructor(
    /** The API's own code, or one of `NO_ANSWER`'s. */
    readonly code: string,
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

const NO_ANSWER = {
  offline: 'There is no network.',
  unreachable: 'The server could not be reached.',
  timeout: 'The server took too long to answer.',
  not_our_server: 'Something other than the server answered. This network may need a sign-in.',
  server_error: 'The server is having trouble.',
  app_outdated: 'The server is newer than this app. Update the app; your changes are kept.',
  server_outdated: 'This app is newer than the server. Ask an administrator to update the server.',
};

export const noAnswer = (code: keyof typeof NO_ANSWER, status?: number) =>
  new CallError(code, NO_ANSWER[code], status);

export const hasCode = (error: unknown, ...codes: string[]): error is CallError =>
  error instanceof CallError && codes.includes(error.code);

export const endsSession = (error: unknown) => hasCode(error, 'unauthorized', 'deactivated');
