import { ENTITIES, type Mergeable, type Person } from '@ngo/domain';
import { findLikelyMatches } from '@ngo/offline';
import { useEffect, useState } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { Notice, Text, Touchable } from '@/components';
import { useLocalQuery, useRecord } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { PROFILES, placeOf } from './describeCandidate';

const text = t.duplicates;
const TYPING_PAUSE_MS = 300;

interface Props<Values extends FieldValues, Output> {
  table: Mergeable;
  /** Each warning goes under the field that causes it, where the person typing is looking. */
  of: 'name' | 'numbers';
  control: Control<Values, unknown, Output>;
}

/** For the form of a new household or member. It warns, and never blocks. */
export function LikelyMatches<Values extends FieldValues, Output>({
  table,
  of,
  control,
}: Props<Values, Output>) {
  const { push } = useAppNavigation();
  const latest: FieldValues = useWatch({ control });
  const [typed, setTyped] = useState(latest);
  useEffect(() => {
    const timer = setTimeout(() => setTyped(latest), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  const clean = (field: string) => {
    const value = ENTITIES[table].fields[field]?.schema.safeParse(typed[field]).data;
    return typeof value === 'string' ? value : null;
  };
  const household = useRecord('households', clean('household_id')).data;
  const person: Person = {
    id: '',
    community_id: clean('community_id') ?? household?.community_id ?? '',
    household_id: clean('household_id'),
    name: clean('head_name') ?? clean('name') ?? '',
    phone: clean('phone'),
    id_number: clean('id_number'),
    birth_date: clean('birth_date'),
  };
  const { data } = useLocalQuery(findLikelyMatches, table, person);
  const matches = data?.filter(({ by }) => (by === 'name') === (of === 'name'));
  if (!matches?.length) return null;
  return (
    <Notice tone="warning" title={text.warning} message={text.warningHint}>
      {matches.map((match) => (
        <Touchable key={match.id} onPress={() => push(PROFILES[table], { id: match.id })}>
          <Text variant="strong" color="primary">
            {match.name}
          </Text>
          <Text variant="small" color="warning">
            {`${text.by[match.by]} · ${placeOf(match)}`}
          </Text>
        </Touchable>
      ))}
    </Notice>
  );
}
