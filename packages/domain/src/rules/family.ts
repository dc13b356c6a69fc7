import type { Row } from '../entities/registry';
import { foldText } from '../input/text';

type Member = Row<'members'>;

export const ADULT_AGE = 18;
export const OLDER_AGE = 60;

// Days are compared as text, so that no time zone can shift them.
function fullYears(from: string, to: string): number {
  const years = Number(to.slice(0, 4)) - Number(from.slice(0, 4));
  return Math.max(0, to.slice(5) < from.slice(5) ? years - 1 : years);
}

/** An approximate age grows from the day it was given. Any age stops at death. */
export function ageOf(member: Member, today: string): number | null {
  const day = (member.presence === 'deceased' && member.presence_date) || today;
  if (member.birth_date) return fullYears(member.birth_date, day);
  if (member.age_approx === null) return null;
  return member.age_approx + fullYears(member.age_given_on ?? day, day);
}

/** Counts the people who live in a household now. */
export function summarizeHousehold(members: Member[], today: string) {
  const present = members.filter(({ presence }) => presence === 'present');
  const ages = present.flatMap((member) => ageOf(member, today) ?? []);
  return {
    size: present.length,
    children: ages.filter((age) => age < ADULT_AGE).length,
    older: ages.filter((age) => age >= OLDER_AGE).length,
    disability: present.filter((member) => member.disability).length,
    beneficiaries: present.filter((member) => member.is_beneficiary).length,
  };
}

export const includesHead = (members: Member[], { head_name }: Row<'households'>) =>
  members.some(({ name }) => foldText(name) === foldText(head_name));
