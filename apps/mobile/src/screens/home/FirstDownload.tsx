import { Card, ProgressBar } from '@/components';
import { useSyncStatus } from '@/hooks';
import { t } from '@/i18n';

const text = t.home.download;

export function FirstDownload() {
  const { activity, online, problem } = useSyncStatus();
  if (!activity && (problem || !online)) {
    return <Card title={text.title} subtitle={`${problem?.message ?? ''} ${text.paused}`.trim()} />;
  }
  const progress = activity?.phase === 'pulling' ? activity.progress : 0;
  return (
    <Card title={text.title} subtitle={text.progress(Math.floor(progress * 100))}>
      <ProgressBar label={text.title} value={progress} />
    </Card>
  );
}
