import { pick } from '@ngo/domain';
import type { QueuedChange } from '@ngo/offline';
import { ActionRow, Card, Pill, toast, type Line } from '@/components';
import { formatMoment } from '@/format';
import { useAction, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { editableFields } from './ResendField';
import { useDiscardButton } from './useDiscardButton';
import { conflictKind, entryName, groupLabel, useValueWords } from './wording';

const text = t.sync;

/** A change that the server refused: why, what it holds, and the ways out. */
export function RejectedCard({ change }: { change: QueuedChange }) {
  const { op_id: opId, op, table, payload, base, clashes, rejection } = change;
  const { workspace, isAdmin } = useSession();
  const { navigate } = useAppNavigation();
  const theirs = rejection?.current ?? {};
  const words = useValueWords(table, payload, theirs);
  const conflict = conflictKind(change);
  const discard = useDiscardButton(change);
  const retry = useAction(async () => {
    await workspace.repair((repairs) => repairs.retry(opId));
    toast(text.queued);
  });
  const resolve = useAction(async (keepMine: string[]) => {
    await workspace.repair((repairs) => repairs.resolve(opId, keepMine));
    toast(text.conflict.done);
  });

  const needsChoice = conflict === 'fields' || conflict === 'editedBeforeDelete';
  const bothValues = clashes.flatMap((group): Line[] => [
    [text.conflict.mine(groupLabel(group)), op === 'upsert' && words.ofGroup(payload, group)],
    [text.conflict.theirs(groupLabel(group)), words.ofGroup(theirs, group)],
  ]);
  // Discard drops these too, so they are shown beside the ones in conflict.
  const undisputed = Object.keys(payload).filter((name) => !clashes.flat().includes(name));
  const editable = !conflict && editableFields(change, isAdmin).length > 0;
  return (
    <Card
      title={entryName(change)}
      subtitle={conflict ? text.conflict.reasons[conflict] : (change.error ?? undefined)}
      pill={<Pill label={text.states.rejected} tone="danger" />}
      lines={[
        [text.saved, formatMoment(change.madeAt)],
        ...(needsChoice ? bothValues : []),
        ...words.lines(pick(payload, undisputed), base === null),
      ]}
    >
      <ActionRow
        actions={[
          conflict === 'fields' && {
            label: text.conflict.title,
            onPress: () => navigate('Conflict', { opId }),
          },
          conflict === 'editedBeforeDelete' && {
            label: text.conflict.keepRecord,
            onPress: () => resolve.run([]),
          },
          editable && { label: text.resend.title, onPress: () => navigate('Resend', { opId }) },
          !needsChoice && {
            label: conflict === 'merged' ? text.conflict.applyToMerged : text.retry,
            onPress: retry.run,
          },
          conflict === 'editedBeforeDelete'
            ? {
                label: text.conflict.deleteAnyway,
                variant: 'danger',
                onPress: () => resolve.run(clashes.flat()),
              }
            : discard,
        ]}
      />
    </Card>
  );
}
