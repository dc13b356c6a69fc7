import type { QueuedChange } from '@ngo/offline';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ActionRow, Card, Pill } from '@/components';
import { formatMoment } from '@/format';
import { useNow, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useDiscardButton } from './useDiscardButton';
import { entryName } from './wording';

const text = t.sync;
const tones = {
  pending: 'warning',
  sending: 'info',
  failed: 'danger',
  rejected: 'danger',
} as const;

export function WaitingCard({ change }: { change: QueuedChange }) {
  const { state, tries, error, nextAttemptAt, waitsFor, madeAt } = change;
  const { offset } = useSession().workspace.status.get().clock;
  // Attempts are planned by the device's own clock.
  const deviceNow = useNow().now - offset;
  const discard = useDiscardButton(change);
  const nextAttempt =
    nextAttemptAt && nextAttemptAt > deviceNow
      ? text.inTime(formatDistanceStrict(nextAttemptAt, deviceNow))
      : text.soon;
  return (
    <Card
      title={entryName(change)}
      subtitle={error ?? undefined}
      pill={<Pill label={text.states[state]} tone={tones[state]} />}
      lines={[
        [text.saved, formatMoment(madeAt)],
        [text.tries, tries || null],
        [text.nextAttempt, tries > 0 && state !== 'sending' && nextAttempt],
        [text.waitsFor, waitsFor && entryName(waitsFor)],
      ]}
    >
      {state === 'failed' && <ActionRow actions={[discard]} />}
    </Card>
  );
}
