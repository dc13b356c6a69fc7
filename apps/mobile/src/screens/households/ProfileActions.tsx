import type { Row } from '@ngo/domain';
import { readDeletionReach, type ProfileRequest } from '@ngo/offline';
import { useState } from 'react';
import { Card, Sheet, Text } from '@/components';
import { useAction, useDeleteRecord, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader } from '@/navigation';
import { StatusPill } from '../requests/RequestPills';

const text = t.households.deletion;

interface Props {
  table: 'households' | 'members';
  row: Row<Props['table']> | undefined;
}

/** A profile's edit and delete buttons, and the sheet of requests that block a deletion. */
export function ProfileActions({ table, row }: Props) {
  const { store } = useSession().workspace;
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const [blockers, setBlockers] = useState<ProfileRequest[]>([]);
  const [words, form] =
    table === 'households'
      ? ([t.households, 'HouseholdForm'] as const)
      : ([t.members, 'MemberForm'] as const);

  const remove = useAction(async (doomed: Row<Props['table']>) => {
    const { open, counts } = await store.read((sql) => readDeletionReach(sql, table, doomed.id));
    if (open.length > 0) return setBlockers(open);
    const others = (Object.keys(counts) as (keyof typeof counts)[])
      .filter((kind) => counts[kind] > 0)
      .map((kind) => text.counts[kind](counts[kind]));
    const title = text.question('name' in doomed ? doomed.name : text.whose(doomed.head_name));
    const deletion = { title, message: text.warning(others), done: words.removed };
    if (await deleteRecord(table, doomed, deletion)) navigation.goBack();
  });

  useHeader({
    actions: row && [
      {
        icon: 'history',
        label: t.duplicates.history.title,
        onPress: () => navigation.navigate('FieldHistory', { table, id: row.id }),
      },
      {
        icon: 'pencil-outline',
        label: words.edit,
        onPress: () => navigation.navigate(form, { id: row.id }),
      },
      { icon: 'delete-outline', label: words.remove, onPress: () => remove.run(row) },
    ],
  });

  const close = () => setBlockers([]);
  return (
    <Sheet title={t.common.cannotDelete} visible={blockers.length > 0} onClose={close}>
      <Text>{text.blocked(blockers.length)}</Text>
      {blockers.map((request) => (
        <Card
          key={request.id}
          title={request.service}
          subtitle={request.member ?? t.households.wholeFamily}
          pill={<StatusPill status={request.status} />}
          onPress={() => {
            close();
            navigation.push('Request', { id: request.id });
          }}
        />
      ))}
    </Sheet>
  );
}
