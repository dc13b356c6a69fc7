import { isIPv4 } from 'node:net';

export const isLoopback = (host: string) =>
  /^(localhost|::1|\[::1\])$/i.test(host) || (isIPv4(host) && host.startsWith('127.'));
