import { EmptyState, Screen } from '@/components';
import { t } from '@/i18n';

export function DonorsScreen() {
  return (
    <Screen>
      <EmptyState icon="hand-heart-outline" title={t.donors.empty} />
    </Screen>
  );
}
