import type { Restorable } from '@ngo/domain';
import { listDeleted } from '@ngo/offline';
import { useState } from 'react';
import {
  Button,
  Card,
  ChipGroup,
  EmptyState,
  FilterBar,
  PagedList,
  Screen,
  optionsOf,
  toast,
} from '@/components';
import { formatMoment } from '@/format';
import { useAction, useOnlineChange, usePagedQuery, useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.duplicates.deleted;

export function DeletedRecordsScreen() {
  const [table, setTable] = useState<Restorable>('households');
  const list = usePagedQuery(listDeleted, table);
  const { workspace } = useSession();
  const online = useOnlineChange();
  const restore = useAction(async (id: string) => {
    // The deletion may still be waiting in this device's Outbox.
    await workspace.syncNow();
    await online((api) => api.call('POST', `/records/${table}/${id}/restore`, { body: {} }));
    toast(text.restored);
  });
  return (
    <Screen scroll={false}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={
          <FilterBar>
            <ChipGroup
              label={t.duplicates.kind}
              options={optionsOf(text.kinds)}
              value={table}
              onChange={setTable}
            />
          </FilterBar>
        }
        empty={<EmptyState icon="delete-restore" title={text.none} message={text.noneHint} />}
        renderItem={({ id, title, updated_at }) => (
          <Card title={title} subtitle={text.on(formatMoment(updated_at))}>
            <Button
              variant="tonal"
              label={text.restore}
              aria-label={text.restoreLabel(title)}
              disabled={restore.busy}
              onPress={() => restore.run(id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
