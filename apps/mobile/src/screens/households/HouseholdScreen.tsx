import { readHouseholdProfile } from '@ngo/offline';
import { Loaded, ProfileHeader, Screen, TopTabs, UnsentMark } from '@/components';
import { useLocalQuery } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { CallButton } from './CallButton';
import { HistoryTab } from './HistoryTab';
import { HouseholdDetails } from './HouseholdDetails';
import { MembersTab } from './MembersTab';
import { ProfileActions } from './ProfileActions';
import { serviceTabs } from './serviceTabs';

const { tabs } = t.households;

export function HouseholdScreen() {
  const { id } = useParams('Household');
  const query = useLocalQuery(readHouseholdProfile, id);
  return (
    <>
      <ProfileActions table="households" row={query.data?.household} />
      <Loaded query={query}>
        {(profile) => {
          const { household, community } = profile;
          return (
            <Screen scroll={false}>
              <ProfileHeader
                name={household.head_name}
                action={<CallButton phone={household.phone} />}
                subtitle={[household.address, community?.name].filter(Boolean).join(' · ')}
              >
                <UnsentMark row={household} />
              </ProfileHeader>
              <TopTabs
                tabs={[
                  { key: 'members', title: tabs.members, content: <MembersTab {...profile} /> },
                  ...serviceTabs({ householdId: id }),
                  { key: 'history', title: tabs.history, content: <HistoryTab id={id} /> },
                  {
                    key: 'details',
                    title: tabs.details,
                    content: <HouseholdDetails {...profile} />,
                  },
                ]}
              />
            </Screen>
          );
        }}
      </Loaded>
    </>
  );
}
