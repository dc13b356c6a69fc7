import { communitiesAssignedTo } from '@ngo/offline';
import { Card, Loaded, ProfileHeader, Screen, SectionHeading } from '@/components';
import { useLocalQuery, useNow, useOnlineQuery, useRecord } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { deviceLines, fetchDevices } from './devices';
import { UserActions } from './UserActions';
import { UserStatusPill } from './UserStatusPill';

const text = t.users;

export function UserScreen() {
  const { id } = useParams('User');
  const { now } = useNow();
  const query = useRecord('users', id);
  const communities = useLocalQuery(communitiesAssignedTo, id).data;
  const devices = useOnlineQuery(fetchDevices).data?.filter(({ user_id }) => user_id === id) ?? [];
  const assigned =
    communities && (communities.map(({ name }) => name).join(', ') || text.noCommunities);
  return (
    <Loaded query={query}>
      {(user) => (
        <Screen scroll={false}>
          <ProfileHeader name={user.name} subtitle={t.settings.roles[user.role]}>
            <UserStatusPill user={user} />
          </ProfileHeader>
          <Screen>
            <Card
              lines={[
                [t.auth.email, user.email],
                [text.communities, user.role === 'admin' ? text.allCommunities : assigned],
              ]}
            />
            <UserActions user={user} />
            {devices.length > 0 && <SectionHeading title={text.devices.title} />}
            {devices.map((device) => (
              <Card key={device.id} lines={deviceLines([device], now)} />
            ))}
          </Screen>
        </Screen>
      )}
    </Loaded>
  );
}
