import { Card, MenuGroup, MenuRow, ProfileHeader, Screen } from '@/components';
import { useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.settings.profile;

export function ProfileScreen() {
  const { user, organization } = useSession();
  const { navigate } = useAppNavigation();
  return (
    <Screen scroll={false}>
      <ProfileHeader name={user.name} subtitle={t.settings.roles[user.role]} />
      <Screen>
        <Card
          lines={[
            [text.email, user.email],
            [text.organization, organization.name],
          ]}
        />
        <MenuGroup>
          <MenuRow
            icon="lock-outline"
            label={t.settings.password.title}
            onPress={() => navigate('Password')}
          />
        </MenuGroup>
      </Screen>
    </Screen>
  );
}
