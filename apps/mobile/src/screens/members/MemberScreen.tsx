import { readMemberProfile } from '@ngo/offline';
import { Loaded, Pill, ProfileHeader, Screen, TopTabs, UnsentMark } from '@/components';
import { useLocalQuery, useNow } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { CallButton } from '../households/CallButton';
import { ProfileActions } from '../households/ProfileActions';
import { serviceTabs } from '../households/serviceTabs';
import { describeMember } from './describeMember';
import { MemberDetails } from './MemberDetails';
import { TrainingsTab } from './TrainingsTab';

const text = t.members;

export function MemberScreen() {
  const { id } = useParams('Member');
  const { today } = useNow();
  const query = useLocalQuery(readMemberProfile, id);
  return (
    <>
      <ProfileActions table="members" row={query.data?.member} />
      <Loaded query={query}>
        {(profile) => {
          const { member } = profile;
          return (
            <Screen scroll={false}>
              <ProfileHeader
                name={member.name}
                subtitle={describeMember(member, today)}
                action={<CallButton phone={member.phone} />}
              >
                {member.is_beneficiary && <Pill label={text.beneficiary} tone="success" />}
                {member.disability && <Pill label={text.disabilityMark} tone="info" />}
                <UnsentMark row={member} />
              </ProfileHeader>
              <TopTabs
                tabs={[
                  { key: 'profile', title: text.profile, content: <MemberDetails {...profile} /> },
                  ...serviceTabs({ householdId: member.household_id, memberId: id }),
                  { key: 'trainings', title: text.trainings, content: <TrainingsTab id={id} /> },
                ]}
              />
            </Screen>
          );
        }}
      </Loaded>
    </>
  );
}
