import type { Row } from '@ngo/domain';
import { readAttendance, setTicked } from '@ngo/offline';
import { useState } from 'react';
import { View } from 'react-native';
import { AddButton, CheckRow, Loaded, Screen, Stack, Text, toastFailure } from '@/components';
import { formatDay } from '@/format';
import { useDeleteRecord, useLocalQuery, useRecord, useRecordHeader, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation';
import { space } from '@/theme';
import { MemberChecklist } from '../groups/MemberChecklist';
import { GuestSheet } from './GuestSheet';

const text = t.trainings.attendance;

function Guest({ guest }: { guest: Row<'attendance'> }) {
  const deleteRecord = useDeleteRecord();
  const name = guest.guest_name ?? '';
  const deletion = {
    title: text.removeGuest(name),
    message: text.removeGuestWarning,
    done: text.guestRemoved,
  };
  return (
    <CheckRow
      checked
      label={name}
      description={text.guest}
      onPress={() => deleteRecord('attendance', guest, deletion)}
    />
  );
}

export function AttendanceScreen() {
  const { sessionId: id } = useParams('Attendance');
  const { workspace } = useSession();
  const { navigate } = useAppNavigation();
  const [addingGuest, setAddingGuest] = useState(false);
  const query = useRecord('sessions', id);
  const present = useLocalQuery(readAttendance, id).data;
  useRecordHeader('sessions', query.data, t.trainings.sessions, () =>
    navigate('SessionForm', { id }),
  );

  // Not `useAction`, which would drop a tick made while the one before it is being saved.
  const checklist = { table: 'attendance', ownerId: id } as const;
  const tick = (memberId: string, ticked: boolean) =>
    workspace
      .change((editor) => setTicked(editor, checklist, memberId, ticked))
      .catch(toastFailure);

  return (
    <Loaded query={query}>
      {(session) => (
        <Screen
          scroll={false}
          floating={<AddButton label={text.addGuest} onPress={() => setAddingGuest(true)} />}
        >
          <MemberChecklist
            communityId={session.community_id}
            checklist={checklist}
            onTick={tick}
            summary={
              <Stack gap="xs" style={{ marginBottom: space.sm }}>
                <Text variant="strong" numberOfLines={2}>
                  {[formatDay(session.date), session.topic].filter(Boolean).join(' · ')}
                </Text>
                <Text variant="small" color="muted" aria-live="polite">
                  {present && text.summary(present.members, present.guests.length)}
                </Text>
              </Stack>
            }
            header={
              <View>
                {present?.guests.map((guest) => (
                  <Guest key={guest.id} guest={guest} />
                ))}
              </View>
            }
          />
          {addingGuest && <GuestSheet sessionId={id} onClose={() => setAddingGuest(false)} />}
        </Screen>
      )}
    </Loaded>
  );
}
