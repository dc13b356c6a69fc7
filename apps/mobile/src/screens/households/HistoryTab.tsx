import { listFamilyHistory } from '@ngo/offline';
import { Card, EmptyState, PagedList } from '@/components';
import { formatDay } from '@/format';
import { usePagedQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.households;

export function HistoryTab({ id }: { id: string }) {
  const { push } = useAppNavigation();
  const list = usePagedQuery(listFamilyHistory, id, useSession().organization.time_zone);
  return (
    <PagedList
      list={list}
      keyOf={({ key }) => String(key)}
      empty={<EmptyState icon="history" title={t.common.gone} />}
      renderItem={({ kind, subject, day, member, note, opens }) => (
        <Card
          title={text.events[kind](subject)}
          subtitle={formatDay(day)}
          lines={[
            [t.members.title, member],
            [text.notes, note],
          ]}
          onPress={opens && (() => push(opens.screen, { id: opens.id }))}
        />
      )}
    />
  );
}
