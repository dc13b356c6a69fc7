import { listInitiatives, type InitiativeProgress } from '@ngo/offline';
import {
  AddButton,
  Card,
  DetailLines,
  EmptyState,
  PagedList,
  Pill,
  ProgressBar,
  Screen,
  Text,
  UnsentMark,
} from '@/components';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.initiatives;
const tones = { planned: 'info', active: 'success', closed: 'neutral' } as const;

function InitiativeCard({ initiative }: { initiative: InitiativeProgress }) {
  const { navigate } = useAppNavigation();
  const { id, name, goal, status, target, reach } = initiative;
  // Rounded down, so that 100% means that the target is met.
  const percent = Math.min(Math.floor((100 * reach.members) / target), 100);
  return (
    <Card
      title={name}
      subtitle={goal}
      pill={
        <>
          <Pill label={text.statuses[status]} tone={tones[status]} />
          <UnsentMark row={initiative} />
        </>
      }
      onPress={() => navigate('InitiativeForm', { id })}
    >
      <Text variant="label">
        {target > 0 ? text.progress(reach.members, target, percent) : text.noTarget(reach.members)}
      </Text>
      {target > 0 && <ProgressBar label={text.progressOf(name)} value={percent / 100} />}
      <DetailLines
        lines={[
          [text.reach.households, reach.households.toLocaleString()],
          [text.reach.guests, reach.guests.toLocaleString()],
        ]}
      />
    </Card>
  );
}

export function InitiativesScreen() {
  const { navigate } = useAppNavigation();
  return (
    <Screen
      scroll={false}
      floating={<AddButton label={text.add} onPress={() => navigate('InitiativeForm', {})} />}
    >
      <PagedList
        list={usePagedQuery(listInitiatives)}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="flag-outline" title={text.empty} message={text.emptyHint} />}
        renderItem={(initiative) => <InitiativeCard initiative={initiative} />}
      />
    </Screen>
  );
}
