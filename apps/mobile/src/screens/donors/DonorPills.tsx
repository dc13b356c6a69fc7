import type { DonorSummary } from '@ngo/offline';
import { Pill, UnsentMark } from '@/components';
import { t } from '@/i18n';

const tones = { lead: 'info', active: 'success', lapsed: 'neutral' } as const;

export function DonorPills({ donor }: { donor: DonorSummary }) {
  return (
    <>
      <Pill label={t.donors.stages[donor.stage_today]} tone={tones[donor.stage_today]} />
      {donor.follow_up_due && <Pill label={t.donors.due} tone="warning" />}
      <UnsentMark row={donor} />
    </>
  );
}
