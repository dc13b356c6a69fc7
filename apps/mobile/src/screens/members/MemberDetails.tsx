import { otherHouseholdOptions, type MemberProfile } from '@ngo/offline';
import { ActionRow, Card, MenuGroup, MenuRow, Screen, SectionHeading } from '@/components';
import { formatDay } from '@/format';
import { useNow } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { MoveButton } from '../households/MoveButton';
import { describeAge } from './describeMember';
import { MaskedId } from './MaskedId';
import { MemberRow } from './MemberRow';

const text = t.members;

export function MemberDetails({ member, household, community, relatives, groups }: MemberProfile) {
  const { push } = useAppNavigation();
  const { today } = useNow();
  const { birth_date, id_number, presence, presence_date } = member;
  const since = presence_date ? `, ${formatDay(presence_date)}` : '';
  return (
    <Screen>
      <Card
        lines={[
          [text.name, member.name],
          [text.gender, text.genders[member.gender]],
          [text.birthDate, birth_date && formatDay(birth_date)],
          [text.age, describeAge(member, today)],
          [text.relation, member.relation],
          [text.idNumber, id_number && <MaskedId key={member.id} number={id_number} />],
          [t.households.phone, member.phone],
          [text.disability, member.disability ? text.yes : text.no],
          [text.beneficiary, member.is_beneficiary ? text.yes : text.no],
          [text.presence, text.presences[presence] + since],
          [t.households.registered, formatDay(member.created_at)],
        ]}
      />
      <SectionHeading title={text.family} />
      <MenuGroup>
        <MenuRow
          icon="home-outline"
          label={t.households.of(household.head_name)}
          description={community?.name}
          onPress={() => push('Household', { id: household.id })}
        />
        {relatives.map((relative) => (
          <MemberRow key={relative.id} member={relative} />
        ))}
      </MenuGroup>
      {groups.length > 0 && <SectionHeading title={text.groups} />}
      <MenuGroup>
        {groups.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon="account-group-outline"
            label={name}
            onPress={() => push('Group', { id })}
          />
        ))}
      </MenuGroup>
      <MoveButton
        words={text.move}
        name={member.name}
        from={household.id}
        query={otherHouseholdOptions}
        args={[household.id]}
        move={(editor, household_id) => editor.save('members', { household_id }, member)}
      />
      <ActionRow
        actions={[
          {
            icon: 'account-clock-outline',
            label: presence === 'present' ? text.markGone : text.changePresence,
            onPress: () => push('MemberPresence', { id: member.id }),
          },
        ]}
      />
    </Screen>
  );
}
