import { listContributions, listInteractions } from '@ngo/offline';
import { AddButton, Card, EmptyState, PagedList, Screen, UnsentMark } from '@/components';
import { formatDay, formatMoney } from '@/format';
import { usePagedQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

export function Contributions({ donorId }: { donorId: string }) {
  const text = t.donors.contributions;
  const { currency } = useSession().organization;
  const { navigate } = useAppNavigation();
  const open = (id?: string) => navigate('ContributionForm', { donorId, ...(id && { id }) });
  return (
    <Screen scroll={false} floating={<AddButton label={text.add} onPress={() => open()} />}>
      <PagedList
        list={usePagedQuery(listContributions, donorId)}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="gift-outline" title={text.empty} message={text.emptyHint} />}
        renderItem={(gift) => (
          <Card
            title={gift.amount === null ? text.inKind : formatMoney(gift.amount, currency)}
            subtitle={formatDay(gift.date)}
            pill={<UnsentMark row={gift} />}
            lines={[
              [text.inKind, gift.in_kind],
              [t.initiatives.initiative, gift.initiative],
            ]}
            onPress={() => open(gift.id)}
          />
        )}
      />
    </Screen>
  );
}

export function Interactions({ donorId }: { donorId: string }) {
  const text = t.donors.interactions;
  const { navigate } = useAppNavigation();
  const open = (id?: string) => navigate('InteractionForm', { donorId, ...(id && { id }) });
  return (
    <Screen scroll={false} floating={<AddButton label={text.add} onPress={() => open()} />}>
      <PagedList
        list={usePagedQuery(listInteractions, donorId)}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="forum-outline" title={text.empty} message={text.emptyHint} />}
        renderItem={(contact) => (
          <Card
            title={text.channels[contact.channel]}
            subtitle={formatDay(contact.date)}
            pill={<UnsentMark row={contact} />}
            lines={[
              [text.note, contact.note],
              [t.donors.followUp, contact.follow_up && formatDay(contact.follow_up)],
            ]}
            onPress={() => open(contact.id)}
          />
        )}
      />
    </Screen>
  );
}
