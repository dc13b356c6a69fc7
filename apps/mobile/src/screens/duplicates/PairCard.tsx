import type { Likeness, Mergeable } from '@ngo/domain';
import type { Candidate } from '@ngo/offline';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Stack, Text, Touchable, toast, useConfirm } from '@/components';
import { formatDay } from '@/format';
import { useAction, useOnlineChange, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { space, useRoom } from '@/theme';
import { PROFILES, placeOf } from './describeCandidate';

const text = t.duplicates;

interface Props {
  table: Mergeable;
  pair: { first: Candidate; second: Candidate; by: Likeness };
}

export function PairCard({ table, pair: { first, second, by } }: Props) {
  const { navigate } = useAppNavigation();
  const { workspace } = useSession();
  const { wide } = useRoom();
  const confirm = useConfirm();
  const online = useOnlineChange();
  async function settle(id: string, verdict: 'merge' | 'distinct', body: object) {
    // Either record may still be waiting in this device's Outbox.
    await workspace.syncNow();
    await online((api) => api.call('POST', `/records/${table}/${id}/${verdict}`, { body }));
  }
  const dismiss = useAction(async () => {
    const { label: confirmLabel, title, message, done } = text.distinct;
    if (!(await confirm({ title, message, confirmLabel }))) return;
    await settle(second.id, 'distinct', { from: first.id });
    toast(done);
  });
  const keep = useAction(async (kept: Candidate) => {
    const duplicate = kept === first ? second : first;
    const confirmed = await confirm({
      title: text.mergeQuestion(duplicate.name, kept.name),
      message: text.mergeWarning[table],
      confirmLabel: text.merge,
      danger: true,
    });
    if (!confirmed) return;
    await settle(duplicate.id, 'merge', { into: kept.id });
    toast(text.merged);
  });
  return (
    <Card title={text.by[by]}>
      <View style={[styles.pair, wide && styles.sideBySide]}>
        {[first, second].map((person) => (
          <Stack key={person.id} gap="sm" style={wide && styles.side}>
            <Touchable onPress={() => navigate(PROFILES[table], { id: person.id })}>
              <Text variant="strong">{person.name}</Text>
              <Text variant="small" color="muted">
                {[placeOf(person), person.phone].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="small" color="muted">
                {text.registered(formatDay(person.created_at), person.registered_by)}
              </Text>
            </Touchable>
            <Button
              variant="tonal"
              label={text.keep}
              aria-label={text.keepLabel(person.name)}
              disabled={keep.busy}
              onPress={() => keep.run(person)}
            />
          </Stack>
        ))}
      </View>
      <Button
        variant="text"
        label={text.distinct.label}
        busy={dismiss.busy}
        onPress={dismiss.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  side: { flex: 1, justifyContent: 'space-between' },
});
