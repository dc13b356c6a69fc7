import type { SyncStatus } from '@ngo/offline';
import { Card, Fill, Icon, Pill, Row, Text, type IconName } from '@/components';
import { formatAgo } from '@/format';
import { useNow, useSyncStatus } from '@/hooks';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

const text = t.home.badge;

function stateOf(status: SyncStatus): [label: string, tone: Tone, icon: IconName] {
  if (!status.online) return [text.offline, 'neutral', 'cloud-off-outline'];
  if (status.activity) return [text.syncing, 'info', 'cloud-sync-outline'];
  if (status.problem) return [text.failed, 'danger', 'cloud-alert-outline'];
  if (status.rejected > 0) return [text.incomplete, 'danger', 'cloud-alert-outline'];
  if (status.unsent > 0 || !status.lastSyncAt)
    return [text.waiting, 'warning', 'cloud-upload-outline'];
  return [text.upToDate, 'success', 'cloud-check-outline'];
}

export function SyncBadge({ onPress }: { onPress?: () => void }) {
  const status = useSyncStatus();
  const { now } = useNow();
  const { unsent, rejected, lastSyncAt } = status;
  const [label, tone, icon] = stateOf(status);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} size={32} color={tone} />
        <Fill>
          <Row wrap>
            <Text variant="cardTitle" color="primary">
              {text.pending(unsent)}
            </Text>
            <Pill label={label} tone={tone} />
          </Row>
          <Text variant="small" color="muted">
            {lastSyncAt ? text.lastSync(formatAgo(lastSyncAt, now)) : text.neverSynced}
          </Text>
          {rejected > 0 && (
            <Text variant="label" color="danger">
              {text.rejected(rejected)}
            </Text>
          )}
        </Fill>
        {onPress && <Icon name="chevron-right" />}
      </Row>
    </Card>
  );
}
