import { readHomeCounts } from '@ngo/offline';
import { CountTile, CountTiles, Loaded, Screen, Stack, Text } from '@/components';
import { useDownloaded, useLocalQuery, useNow, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { NoCommunities } from '../communities/NoCommunities';
import { FindFamilyRow } from '../families/FindFamilyRow';
import { MyOpenRequests } from '../requests/MyOpenRequests';
import { FirstDownload } from './FirstDownload';
import { RequestCharts } from './RequestCharts';
import { SyncBadge } from './SyncBadge';

const text = t.home;

function Overview() {
  const counts = useLocalQuery(readHomeCounts, useNow().today);
  return (
    <Loaded inline query={counts}>
      {({ communities, households, openRequests, sessions }) =>
        communities === 0 ? (
          <NoCommunities />
        ) : (
          <CountTiles>
            <CountTile icon="home-group" label={text.households} count={households} />
            <CountTile
              icon="clipboard-text-outline"
              label={text.openRequests}
              count={openRequests}
            />
            <CountTile icon="school-outline" label={text.sessions} count={sessions} />
          </CountTiles>
        )
      }
    </Loaded>
  );
}

export function HomeScreen() {
  const { navigate } = useAppNavigation();
  const { user, organization, isAdmin } = useSession();
  const downloaded = useDownloaded();
  return (
    <Screen>
      <Stack gap="xs">
        <Text variant="title">{text.greeting(user.name)}</Text>
        <Text variant="small" color="muted">
          {organization.name}
        </Text>
      </Stack>
      <SyncBadge onPress={() => navigate('SyncStatus')} />
      <FindFamilyRow />
      {downloaded ? <Overview /> : <FirstDownload />}
      {downloaded && <MyOpenRequests />}
      {downloaded && isAdmin && <RequestCharts />}
    </Screen>
  );
}
