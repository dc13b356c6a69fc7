import { useState } from 'react';
import { AddButton, Loaded, Screen, Sheet, TopTabs } from '@/components';
import { useRecord, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';
import { FamilyList } from '../families/FamilyList';
import { GroupList } from '../groups/GroupList';
import { TrainingList } from '../trainings/TrainingList';
import { CommunityAbout } from './CommunityAbout';

const text = t.communities;

function Households({ communityId }: { communityId: string }) {
  const { navigate } = useAppNavigation();
  const add = () => navigate('HouseholdForm', { communityId });
  return (
    <Screen scroll={false} floating={<AddButton label={t.families.add} onPress={add} />}>
      <FamilyList communityId={communityId} />
    </Screen>
  );
}

export function CommunityScreen() {
  const { id } = useParams('Community');
  const { isAdmin } = useSession();
  const { navigate } = useAppNavigation();
  const [showsAbout, setShowsAbout] = useState(false);
  const query = useRecord('communities', id);
  const edit = () => navigate('CommunityForm', { id });
  useHeader({
    title: query.data?.name,
    actions: query.data
      ? [
          { icon: 'map-outline', label: text.about, onPress: () => setShowsAbout(true) },
          isAdmin && { icon: 'pencil-outline', label: text.edit, onPress: edit },
        ]
      : [],
  });
  return (
    <Loaded query={query}>
      {(community) => (
        <>
          <TopTabs
            tabs={[
              {
                key: 'households',
                title: text.households,
                content: <Households communityId={id} />,
              },
              { key: 'groups', title: t.groups.title, content: <GroupList communityId={id} /> },
              {
                key: 'activities',
                title: text.activities,
                content: <TrainingList communityId={id} />,
              },
            ]}
          />
          <Sheet title={community.name} visible={showsAbout} onClose={() => setShowsAbout(false)}>
            <CommunityAbout community={community} />
          </Sheet>
        </>
      )}
    </Loaded>
  );
}
