import { listTrainings } from '@ngo/offline';
import { useState } from 'react';
import { AddButton, EmptyState, NoMatches, PagedList, Screen, SearchField } from '@/components';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { TrainingCard } from './TrainingCard';

const text = t.trainings;

/** A community's Activities tab or, without one, the screen of all trainings. */
export function TrainingList({ communityId }: { communityId?: string }) {
  const { navigate } = useAppNavigation();
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listTrainings, search, communityId);
  const add = () => navigate('TrainingForm', communityId ? { communityId } : {});
  const none = <EmptyState icon="school-outline" title={text.none} message={text.noneHint} />;
  return (
    <Screen scroll={false} floating={<AddButton label={text.add} onPress={add} />}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={<SearchField label={text.search} value={search} onChange={setSearch} />}
        empty={search.trim() ? <NoMatches /> : none}
        renderItem={(training) => (
          <TrainingCard
            training={training}
            onPress={() => navigate('Training', { id: training.id })}
          />
        )}
      />
    </Screen>
  );
}
