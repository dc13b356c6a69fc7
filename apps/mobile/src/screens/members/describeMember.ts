import { ageOf, type Row } from '@ngo/domain';
import { t } from '@/i18n';

const text = t.members;

export function describeAge(member: Row<'members'>, today: string): string | null {
  const age = ageOf(member, today);
  if (age === null) return null;
  return member.birth_date ? text.years(age) : text.about(text.years(age));
}

export const describeMember = (member: Row<'members'>, today: string) =>
  [
    member.presence !== 'present' && text.presences[member.presence],
    member.relation,
    describeAge(member, today),
  ]
    .filter(Boolean)
    .join(' · ');
