import type { Row } from '@ngo/domain';
import { Pill } from '@/components';
import { t } from '@/i18n';

const tones = { invited: 'info', active: 'success', deactivated: 'neutral' } as const;

export function UserStatusPill({ user: { status } }: { user: Row<'users'> }) {
  return <Pill label={t.users.statuses[status]} tone={tones[status]} />;
}
