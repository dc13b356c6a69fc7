import { listTrainingsAttended } from '@ngo/offline';
import { Card, EmptyState, PagedList } from '@/components';
import { formatDay } from '@/format';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.members;

export function TrainingsTab({ id: memberId }: { id: string }) {
  const { push } = useAppNavigation();
  return (
    <PagedList
      list={usePagedQuery(listTrainingsAttended, memberId)}
      keyOf={({ id }) => id}
      empty={
        <EmptyState icon="school-outline" title={text.noTrainings} message={text.noTrainingsHint} />
      }
      renderItem={({ id, title, sessions, latest }) => (
        <Card
          title={title}
          lines={[
            [text.sessions, sessions],
            [text.latest, formatDay(latest)],
          ]}
          onPress={() => push('Training', { id })}
        />
      )}
    />
  );
}
