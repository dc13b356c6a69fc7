import { includesHead, summarizeHousehold } from '@ngo/domain';
import type { HouseholdProfile } from '@ngo/offline';
import { StyleSheet, View } from 'react-native';
import { AddButton, Button, Card, EmptyState, MenuGroup, Screen, Text } from '@/components';
import { useNow } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { space, useRoom } from '@/theme';
import { MemberRow } from '../members/MemberRow';

const text = t.households;

function Summary({ members }: Pick<HouseholdProfile, 'members'>) {
  const summary = summarizeHousehold(members, useNow().today);
  const { wide, largeText } = useRoom();
  const width = wide ? '20%' : largeText ? '100%' : '33.3%';
  return (
    <Card>
      <View style={styles.figures}>
        {(Object.keys(summary) as (keyof typeof summary)[]).map((kind) => (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${text.summary[kind]}: ${summary[kind]}`}
            style={[{ width }, largeText && styles.inLine]}
          >
            <Text variant="cardTitle" color="primary">
              {summary[kind]}
            </Text>
            <Text variant="caption" color="muted">
              {text.summary[kind]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function MembersTab({ household, members }: HouseholdProfile) {
  const { navigate } = useAppNavigation();
  const add = (head?: 'yes') =>
    navigate('MemberForm', { householdId: household.id, ...(head && { head }) });
  return (
    <Screen floating={<AddButton label={t.members.add} onPress={() => add()} />}>
      {members.length > 0 && <Summary members={members} />}
      {!includesHead(members, household) && (
        <Button
          variant="tonal"
          icon="account-plus-outline"
          label={text.addHead}
          onPress={() => add('yes')}
        />
      )}
      {members.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={text.noMembers}
          message={text.noMembersHint}
        />
      )}
      <MenuGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  inLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
});
