import { communityOptions, type HouseholdProfile } from '@ngo/offline';
import { Card, PointsMap, Screen } from '@/components';
import { formatDay, formatPoint } from '@/format';
import { useSession } from '@/hooks';
import { t } from '@/i18n';
import { MoveButton } from './MoveButton';

const text = t.households;

export function HouseholdDetails({ household, community }: HouseholdProfile) {
  const { isAdmin } = useSession();
  const { lat, lng, gps_accuracy_m: accuracy } = household;
  return (
    <Screen>
      <Card
        lines={[
          [text.head, household.head_name],
          [text.community, community?.name],
          [text.address, household.address],
          [text.phone, household.phone],
          [text.income, text.incomes[household.income_band]],
          [text.notes, household.notes],
          [text.registered, formatDay(household.created_at)],
          [text.location, formatPoint(household)],
          [text.accuracy, lat !== null && accuracy !== null && text.metres(accuracy)],
        ]}
      />
      <PointsMap points={[{ label: household.head_name, lat, lng, accuracy }]} />
      {isAdmin && (
        <MoveButton
          words={text.move}
          name={household.head_name}
          from={household.community_id}
          query={communityOptions}
          args={[]}
          move={(editor, community_id) => editor.save('households', { community_id }, household)}
        />
      )}
    </Screen>
  );
}
