import { EmptyState, Screen } from '@/components';
import { t } from '@/i18n';

export function RequestsScreen() {
  return (
    <Screen>
      <EmptyState icon="clipboard-text-outline" title={t.requests.empty} />
    </Screen>
  );
}
