import { historyReply, type HistoryReply, type Mergeable } from '@ngo/domain';
import { namesInHistory } from '@ngo/offline';
import { Card, Loaded, Pill, Screen } from '@/components';
import { formatMoment } from '@/format';
import { useLocalQuery, useOnlineQuery } from '@/hooks';
import type { ServerApi } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { describeChanges } from './describeChanges';

const text = t.duplicates.history;

const fetchHistory = (api: ServerApi, table: Mergeable, id: string) =>
  api.call('GET', `/records/${table}/${encodeURIComponent(id)}/history`, { reply: historyReply });

export function FieldHistoryScreen() {
  const params = useParams('FieldHistory');
  const table = params.table === 'members' ? 'members' : 'households';
  const query = useOnlineQuery(fetchHistory, table, params.id);
  return (
    <Loaded query={query}>
      {(history) => <Entries id={params.id} table={table} history={history} />}
    </Loaded>
  );
}

function Entries({ id, table, history }: { id: string; table: Mergeable; history: HistoryReply }) {
  const query = useLocalQuery(namesInHistory, table, history);
  return (
    <Loaded query={query}>
      {(names) => (
        <Screen>
          {history.entries.map(({ seq, row_id, user_id, at, changes }, index, all) => {
            const isFirst = !all.slice(index + 1).some((older) => older.row_id === row_id);
            const lines = describeChanges(table, changes, names, isFirst);
            let event = isFirst ? text.registered : text.changed;
            if (changes.merged_into) event = text.merged;
            else if (changes.deleted) event = changes.deleted[1] ? text.deleted : text.restored;
            else if (lines.length === 0) return null;
            const who = user_id === 'server' ? text.automatic : (names[user_id] ?? text.someone);
            return (
              <Card
                key={seq}
                title={who}
                subtitle={`${event} · ${formatMoment(at)}`}
                pill={row_id !== id && <Pill label={text.ofDuplicate} />}
                lines={lines}
              />
            );
          })}
        </Screen>
      )}
    </Loaded>
  );
}
