import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { writeLetter, type CodeLetter } from './letters';

export interface MailSettings {
  url: string;
  from: string;
  /** Where users reach this server. */
  publicUrl?: string;
}

const PATIENCE_MS = 15_000;

export function smtpMailer(settings: MailSettings, onFailure: (error: unknown) => void) {
  const { url, from, publicUrl } = settings;
  const isLocal = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    // A code must not cross a network in the clear. A relay on this machine seldom has a certificate.
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  const sending = new Set<Promise<unknown>>();
  return {
    /** Sends in the background, so no reply waits on it or shows by its delay who has an account. */
    sendCode(letter: CodeLetter) {
      const sent: Promise<unknown> = transport
        .sendMail({ from, ...writeLetter(letter, publicUrl) })
        .catch(onFailure)
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    finish: () => Promise.all(sending),
  };
}

export type Mailer = ReturnType<typeof smtpMailer>;
