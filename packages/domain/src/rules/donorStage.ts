import type { AnyRow, Row } from '../entities/registry';
import type { Plan } from './plan';

type Donor = Pick<Row<'donors'>, 'stage' | 'created_at'>;

/** Gifts dated before this day are more than twelve months old. */
const lapseCutoff = (today: string) => `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;

export function donorStage(donor: Donor, lastGift: string | null, today: string): Donor['stage'] {
  if (lastGift === null && donor.stage !== 'active') return donor.stage;
  return (lastGift ?? donor.created_at.slice(0, 10)) < lapseCutoff(today) ? 'lapsed' : 'active';
}

/** Brings a donor's stored stage up to date with a contribution that is being saved. */
export async function planDonorStage(plan: Plan, gift: Row<'contributions'>, today: string) {
  const donor = await plan.source.get('donors', gift.donor_id);
  if (!donor) return;
  const stored = await plan.liveLinkedTo('contributions', 'donor_id', donor.id);
  const lastGift = [...stored.filter(({ id }) => id !== gift.id), ...(gift.deleted ? [] : [gift])]
    .map(({ date }) => date)
    .sort()
    .pop();
  const stage = lastGift ? donorStage(donor, lastGift, today) : 'lead';
  if (stage !== donor.stage) plan.write('donors', donor.id, { stage }, { keepsVersion: true });
}

/** The same for one that is being deleted, or given to another donor. */
export const planGiftRemoval = (plan: Plan, gift: AnyRow, today: string) =>
  planDonorStage(plan, { ...gift, deleted: true } as Row<'contributions'>, today);
