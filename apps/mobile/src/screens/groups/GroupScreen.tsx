import { listGroupMembers } from '@ngo/offline';
import {
  Card,
  EmptyState,
  Loaded,
  PagedList,
  Screen,
  SectionHeading,
  UnsentMark,
} from '@/components';
import { usePagedQuery, useRecord, useRecordHeader } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation';

const text = t.groups;

export function GroupScreen() {
  const { id } = useParams('Group');
  const { navigate, push } = useAppNavigation();
  const query = useRecord('groups', id);
  const members = usePagedQuery(listGroupMembers, id);
  useRecordHeader('groups', query.data, text, () => navigate('GroupForm', { id }));
  return (
    <Loaded query={query}>
      {(group) => (
        <Screen scroll={false}>
          <PagedList
            list={members}
            keyOf={(member) => member.id}
            header={
              <>
                <Card
                  title={group.name}
                  pill={<UnsentMark row={group} />}
                  lines={[[text.purpose, group.purpose]]}
                />
                <SectionHeading title={text.members} />
              </>
            }
            empty={
              <EmptyState
                icon="account-plus-outline"
                title={text.noMembers}
                message={text.noMembersHint}
              />
            }
            renderItem={(member) => (
              <Card
                title={member.name}
                subtitle={t.households.of(member.head_name)}
                pill={<UnsentMark row={member} />}
                onPress={() => push('Member', { id: member.member_id })}
              />
            )}
          />
        </Screen>
      )}
    </Loaded>
  );
}
