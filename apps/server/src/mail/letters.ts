import { DAY, HOUR } from '@ngo/domain';
import { CODE_LIFETIME } from '../auth/codes';

export interface CodeLetter {
  purpose: 'invitation' | 'reset';
  name: string;
  email: string;
  code: string;
}

const WORDING = {
  invitation: {
    subject: 'Your invitation to NGO Management',
    opening: 'You have been invited to your organization’s NGO Management app.',
    closing: `It works once, for ${CODE_LIFETIME.invitation / DAY} days.`,
  },
  reset: {
    subject: 'Reset your NGO Management password',
    opening: 'A new password has been requested for your account.',
    closing: `It works once, for ${CODE_LIFETIME.reset / HOUR} hours. Until then your password stays as it is.`,
  },
};

export function writeLetter({ purpose, name, email, code }: CodeLetter, address?: string) {
  const { subject, opening, closing } = WORDING[purpose];
  const paragraphs = [
    `Hello ${name},`,
    `${opening} Open the app, and choose a password with this code:`,
    code,
    closing,
    address && `Server address: ${address}`,
  ];
  return { to: { name, address: email }, subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
