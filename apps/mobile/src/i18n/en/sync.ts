import { counted } from './counted';

const changes = (count: number) => counted(count, 'change');

export const sync = {
  title: 'Sync Status',
  syncNow: 'Sync now',
  phases: { pushing: 'Sending changes', pulling: 'Downloading records' },
  offline: 'Your changes are safe on this device, and are sent when the connection returns.',
  recovering:
    'The server was restored from a backup. This device is sending its recent changes again.',
  wrongClock: {
    title: 'This device’s clock is wrong',
    message: (gap: string, behind: boolean) =>
      `It is ${gap} ${behind ? 'behind' : 'ahead'}. Your records get the right time, but please correct it in the device’s settings.`,
  },
  allSent: 'Nothing is waiting',
  allSentHint: 'Changes that you save show here until the server has them.',
  kinds: {
    created: (noun: string) => `New ${noun}`,
    edited: (noun: string) => `Edited ${noun}`,
    deleted: (noun: string) => `Deleted ${noun}`,
  },
  states: { pending: 'Pending', sending: 'Sending', failed: 'Failed', rejected: 'Rejected' },
  saved: 'Saved',
  tries: 'Tries',
  nextAttempt: 'Next attempt',
  inTime: (gap: string) => `In ${gap}`,
  soon: 'At the next sync',
  waitsFor: 'Waits for',
  retry: 'Send again',
  queued: 'Change queued again',
  settled: 'This change has been dealt with',
  lostScope: {
    message:
      'Some changes belong to records that are no longer yours to change. If an administrator gives them back, you can send them all again.',
    retry: 'Send all again',
    queued: 'Changes queued again',
    stillLost: 'These records are still not yours to change',
  },
  resend: {
    title: 'Edit and resend',
    submit: 'Resend',
    keepLink: 'Keep',
  },
  discard: {
    label: 'Discard',
    question: 'Discard this change?',
    warning: (name: string) => `“${name}” will not be sent. This cannot be undone.`,
    also: (names: string[], more: number) =>
      [
        `It also removes ${changes(names.length + more)} that cannot be sent without it:`,
        ...names.map((name) => `• ${name}`),
        ...(more > 0 ? [`and ${more.toLocaleString()} more`] : []),
      ].join('\n'),
    done: 'Change discarded',
  },
  conflict: {
    title: 'Choose what to keep',
    reasons: {
      fields: 'Someone else changed the same details.',
      deleted: 'This record was deleted. If an administrator restores it, send your change again.',
      merged: 'This record was merged into another one.',
      editedBeforeDelete: 'Someone changed this record before your deletion arrived.',
    },
    applyToMerged: 'Apply to the merged record',
    mine: (field: string) => `${field}, yours`,
    theirs: (field: string) => `${field}, theirs`,
    setBy: (name: string, moment: string) => `Set by ${name}, ${moment}`,
    you: 'you on this device',
    colleague: 'a colleague',
    onServer: 'On the server',
    chooseOne: 'Choose the value to keep.',
    submit: 'Keep chosen values',
    deleteAnyway: 'Delete anyway',
    keepRecord: 'Keep the record',
    done: 'Conflict settled',
  },
  held: {
    title: 'Held changes',
    explain: 'Colleagues saved these changes, but they have not been applied to your records.',
    none: 'No held changes',
    noneHint: 'Unsent work of deactivated or reassigned users will show here.',
    user: 'User',
    causes: {
      deactivated: 'The user was deactivated',
      out_of_scope: 'The community was no longer theirs',
      left_on_device: 'Left unsent on this device',
    },
    export: (count: number) => `Export ${changes(count)}`,
    dismiss: {
      one: 'Dismiss',
      all: 'Dismiss all',
      question: (count: number) => `Dismiss ${changes(count)}?`,
      warning:
        'The server forgets what you dismiss, and never applies it by itself. Export first if you may need it.',
      done: (count: number) => `${changes(count)} dismissed`,
    },
    serverMissing: 'Changes held on the server are not shown',
    deviceMissing: 'Changes left on this device are not shown',
  },
};
