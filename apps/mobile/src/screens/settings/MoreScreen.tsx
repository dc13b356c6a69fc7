import { Avatar, MenuGroup, MenuRow, Screen } from '@/components';
import { useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { SignOutRow } from './SignOutRow';

export function MoreScreen() {
  const { user, isAdmin } = useSession();
  const { navigate } = useAppNavigation();
  return (
    <Screen>
      <MenuGroup>
        <MenuRow
          leading={<Avatar name={user.name} />}
          label={user.name}
          description={`${t.settings.profile.title} · ${t.settings.roles[user.role]}`}
          onPress={() => navigate('Profile')}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="school-outline"
          label={t.trainings.title}
          onPress={() => navigate('Trainings')}
        />
      </MenuGroup>
      {isAdmin && (
        <MenuGroup>
          <MenuRow
            icon="flag-outline"
            label={t.initiatives.title}
            onPress={() => navigate('Initiatives')}
          />
          <MenuRow
            icon="chart-box-outline"
            label={t.initiatives.report.title}
            onPress={() => navigate('Report')}
          />
        </MenuGroup>
      )}
      {isAdmin && (
        <MenuGroup>
          <MenuRow
            icon="hand-heart-outline"
            label={t.serviceTypes.title}
            onPress={() => navigate('ServiceTypes')}
          />
          <MenuRow
            icon="account-multiple-outline"
            label={t.users.title}
            onPress={() => navigate('Users')}
          />
          <MenuRow
            icon="archive-clock-outline"
            label={t.sync.held.title}
            onPress={() => navigate('HeldChanges')}
          />
          <MenuRow
            icon="office-building-cog-outline"
            label={t.settings.organization.title}
            onPress={() => navigate('Organization')}
          />
          <MenuRow
            icon="account-multiple-check-outline"
            label={t.duplicates.title}
            onPress={() => navigate('Duplicates')}
          />
          <MenuRow
            icon="delete-restore"
            label={t.duplicates.deleted.title}
            onPress={() => navigate('DeletedRecords')}
          />
        </MenuGroup>
      )}
      <MenuGroup>
        <MenuRow
          icon="cloud-sync-outline"
          label={t.sync.title}
          onPress={() => navigate('SyncStatus')}
        />
        <SignOutRow />
      </MenuGroup>
    </Screen>
  );
}
