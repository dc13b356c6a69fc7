import { MINUTE } from '@ngo/domain';
import { MEDIAN_WINDOW_DAYS, readRequestCharts } from '@ngo/offline';
import { Card, Loaded, SectionHeading, Text } from '@/components';
import { useLocalQuery, useNow } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import type { RequestParams } from '@/navigation/routes/requests';
import { statusTones } from '../requests/RequestPills';
import { BarChart } from './BarChart';

const text = t.charts;

function Charts({
  byStatus,
  byAge,
  byCommunity,
  medianDays,
}: Awaited<ReturnType<typeof readRequestCharts>>) {
  const { navigate } = useAppNavigation();
  const list = (filter: RequestParams['Requests']) => () => navigate('Requests', filter);
  const anyOpen = byStatus.some(({ count }) => count > 0);
  if (!anyOpen && medianDays === null) return null;
  return (
    <>
      <SectionHeading title={text.title} />
      {anyOpen && (
        <>
          <BarChart
            title={text.byStatus}
            bars={byStatus.map(({ status, count }) => ({
              label: t.requests.statuses[status],
              count,
              tone: statusTones[status],
              onPress: list({ status }),
            }))}
          />
          <BarChart
            title={text.byAge}
            bars={byAge.map(({ min, max, count }) => ({
              label: t.requests.ageRange(min, max),
              count,
              onPress: list({ minAge: String(min), maxAge: max?.toString() }),
            }))}
          />
          <BarChart
            title={text.byCommunity}
            bars={byCommunity.map(({ id, name, count }) => ({
              label: name,
              count,
              onPress: list({ communityId: id }),
            }))}
          />
        </>
      )}
      <Card
        title={text.median}
        subtitle={(medianDays === null ? text.noneResolved : text.medianOver)(MEDIAN_WINDOW_DAYS)}
        onPress={list({ status: 'resolved' })}
      >
        <Text variant="display" color="primary">
          {medianDays?.toLocaleString(undefined, { maximumFractionDigits: 1 }) ?? '–'}
        </Text>
      </Card>
    </>
  );
}

export function RequestCharts() {
  // The time is part of the query's key, so it must hold still between renders.
  const minute = Math.floor(useNow().now / MINUTE) * MINUTE;
  const charts = useLocalQuery(readRequestCharts, minute);
  return (
    <Loaded inline query={charts}>
      {(figures) => <Charts {...figures} />}
    </Loaded>
  );
}
