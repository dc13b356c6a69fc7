import { EmptyState } from '@/components';
import { useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.communities;

/** Turn `withButton` off where the screen already offers "New community". */
export function NoCommunities({ withButton = true }) {
  const { navigate } = useAppNavigation();
  return useSession().isAdmin ? (
    <EmptyState
      icon="map-marker-plus-outline"
      title={text.createFirst}
      message={text.createFirstHint}
      action={
        withButton && {
          label: text.add,
          icon: 'plus',
          onPress: () => navigate('CommunityForm', {}),
        }
      }
    />
  ) : (
    <EmptyState
      icon="account-clock-outline"
      title={text.unassigned}
      message={text.unassignedHint}
    />
  );
}
