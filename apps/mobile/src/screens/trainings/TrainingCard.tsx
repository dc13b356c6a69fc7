import type { ListedTraining } from '@ngo/offline';
import { Card, UnsentMark } from '@/components';
import { formatDay } from '@/format';
import { t } from '@/i18n';

const text = t.trainings;

export function TrainingCard({
  training,
  onPress,
}: {
  training: ListedTraining;
  onPress?: () => void;
}) {
  const days = new Set([training.start, training.end].map(formatDay));
  return (
    <Card
      title={training.title}
      subtitle={[...days].join(' – ')}
      pill={<UnsentMark row={training} />}
      lines={[
        [text.community, training.community],
        [text.initiative, training.initiative],
        [text.facilitator, training.facilitator],
        [text.sessions.title, training.sessions],
      ]}
      onPress={onPress}
    />
  );
}
