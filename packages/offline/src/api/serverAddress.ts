import { cleanLine } from '@ngo/domain';
import { CallError } from './callError';

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The origin that a typed address or a pasted link means. Only loopback may go without TLS. */
export function readServerAddress(typed: string): string {
  const [, given, host, port = ''] = ADDRESS.exec(cleanLine(typed).toLowerCase()) ?? [];
  if (!host)
    throw new CallError('bad_address', 'Enter an address such as https://ngo.example.org.');
  const scheme = given ?? (LOOPBACK.test(host) ? 'http' : 'https');
  if (scheme === 'http' && !LOOPBACK.test(host)) {
    throw new CallError(
      'bad_address',
      'The address must start with https://, to keep data private.',
    );
  }
  const isDefaultPort = port === (scheme === 'https' ? ':443' : ':80');
  return `${scheme}://${host}${isDefaultPort ? '' : port}`;
}
