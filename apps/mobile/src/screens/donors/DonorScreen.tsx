import { findDonor } from '@ngo/offline';
import { Card, Loaded, ProfileHeader, Screen, TopTabs } from '@/components';
import { formatDay, formatMoney } from '@/format';
import { useLocalQuery, useNow, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';
import { Contributions, Interactions } from './DonorHistory';
import { DonorPills } from './DonorPills';

const text = t.donors;

export function DonorScreen() {
  const { id } = useParams('Donor');
  const { currency } = useSession().organization;
  const { navigate } = useAppNavigation();
  const query = useLocalQuery(findDonor, id, useNow().today);
  const onPress = () => navigate('DonorForm', { id });
  useHeader({
    title: text.donor,
    actions: query.data ? [{ icon: 'pencil-outline', label: text.edit, onPress }] : [],
  });
  return (
    <Loaded query={query}>
      {(donor) => (
        <Screen scroll={false}>
          <ProfileHeader
            name={donor.name}
            subtitle={`${text.total}: ${formatMoney(donor.total, currency)}`}
          >
            <DonorPills donor={donor} />
          </ProfileHeader>
          <TopTabs
            tabs={[
              {
                key: 'gifts',
                title: text.contributions.title,
                content: <Contributions donorId={id} />,
              },
              {
                key: 'contact',
                title: text.interactions.title,
                content: <Interactions donorId={id} />,
              },
              {
                key: 'details',
                title: text.details,
                content: (
                  <Screen>
                    <Card
                      lines={[
                        [text.name, donor.name],
                        [text.kind, text.kinds[donor.kind]],
                        [text.phone, donor.phone],
                        [text.email, donor.email],
                        [text.source, donor.lead_source],
                        [text.followUp, donor.follow_up && formatDay(donor.follow_up)],
                      ]}
                    />
                  </Screen>
                ),
              },
            ]}
          />
        </Screen>
      )}
    </Loaded>
  );
}
