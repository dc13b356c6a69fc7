import type { Values } from '@ngo/domain';
import { findRejectedChange, type QueuedChange, type Repairs } from '@ngo/offline';
import { useState, type ReactNode } from 'react';
import { EmptyState, Loaded, Screen, toast } from '@/components';
import { useLocalQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

export interface RepairProps {
  change: QueuedChange;
  /** The record with the change applied. */
  record: Values;
  /** Repairs the change, says `done`, and leaves the screen. */
  repair: (work: (repairs: Repairs) => Promise<void>, done: string) => Promise<void>;
}

/** The frame of a screen that repairs one rejected change. */
export function RejectedChange({
  opId,
  children,
}: {
  opId: string;
  children: (props: RepairProps) => ReactNode;
}) {
  const { workspace } = useSession();
  const navigation = useAppNavigation();
  const query = useLocalQuery(findRejectedChange, opId);
  // The change leaves the Outbox before the screen has left.
  const [repairing, setRepairing] = useState<typeof query.data>();
  const data = repairing ?? query.data;

  const repair: RepairProps['repair'] = async (work, done) => {
    setRepairing(data);
    await workspace.repair(work);
    toast(done);
    navigation.goBack();
  };

  if (data === null) {
    return (
      <Screen>
        <EmptyState icon="check-all" title={t.sync.settled} />
      </Screen>
    );
  }
  return <Loaded query={{ ...query, data }}>{(found) => children({ ...found, repair })}</Loaded>;
}
