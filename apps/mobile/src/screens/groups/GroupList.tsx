import { listGroups } from '@ngo/offline';
import { AddButton, Card, EmptyState, PagedList, Screen, UnsentMark } from '@/components';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.groups;

export function GroupList({ communityId }: { communityId: string }) {
  const { navigate } = useAppNavigation();
  const list = usePagedQuery(listGroups, communityId);
  const add = () => navigate('GroupForm', { communityId });
  return (
    <Screen scroll={false} floating={<AddButton label={text.add} onPress={add} />}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        empty={
          <EmptyState icon="account-group-outline" title={text.none} message={text.noneHint} />
        }
        renderItem={(group) => (
          <Card
            title={group.name}
            subtitle={group.purpose}
            pill={<UnsentMark row={group} />}
            lines={[[text.members, group.size]]}
            onPress={() => navigate('Group', { id: group.id })}
          />
        )}
      />
    </Screen>
  );
}
