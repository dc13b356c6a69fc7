import { findRow, titleOfOperation, type Reader } from '@ngo/offline';
import { ActionRow, Button, Card, EmptyState, Notice, PagedList, Screen } from '@/components';
import { describeError } from '@/describeError';
import { formatMoment } from '@/format';
import { useAction, useLocalQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { shareFile } from '@/platform/shareFile';
import { useDismissButton } from './useDismissButton';
import { useHeldChanges, type Held } from './useHeldChanges';
import { changeName, useValueWords } from './wording';

const text = t.sync.held;

async function inWords(sql: Reader, { user_id, operation }: Held) {
  const title = await titleOfOperation(sql, operation);
  return {
    user: (await findRow(sql, 'users', user_id))?.name,
    change: changeName({ ...operation, title }, operation.base_version === 0),
  };
}

export function HeldChangesScreen() {
  const { workspace } = useSession();
  const { changes, serverError, deviceError, retry } = useHeldChanges();
  const exporting = useAction(async (all: Held[]) => {
    const described = await workspace.store.read((sql) =>
      Promise.all(all.map(async (held) => ({ ...(await inWords(sql, held)), ...held }))),
    );
    await shareFile({
      name: `held-changes-${workspace.today()}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(described, null, 2),
    });
  });
  const dismissAll = useDismissButton(changes ?? [], text.dismiss.all);
  const missing = (title: string, error: unknown) =>
    !!error && (
      <Notice
        tone="warning"
        title={title}
        message={describeError(error)}
        action={{ label: t.common.retry, onPress: retry }}
      />
    );
  const exportButton = changes?.length ? (
    <Button
      icon="export-variant"
      label={text.export(changes.length)}
      busy={exporting.busy}
      onPress={() => exporting.run(changes)}
    />
  ) : undefined;
  return (
    <Screen scroll={false}>
      <PagedList
        list={{ items: changes, error: null, retry }}
        keyOf={({ operation }) => operation.op_id}
        header={
          <>
            {exportButton && <Notice message={text.explain} />}
            {exportButton}
            {dismissAll && changes?.length !== 1 && <Button {...dismissAll} />}
            {missing(text.serverMissing, serverError)}
            {missing(text.deviceMissing, deviceError)}
          </>
        }
        empty={
          serverError || deviceError ? (
            <></>
          ) : (
            <EmptyState icon="archive-check-outline" title={text.none} message={text.noneHint} />
          )
        }
        renderItem={(held) => <HeldCard held={held} />}
      />
    </Screen>
  );
}

function HeldCard({ held }: { held: Held }) {
  const { table, payload, made_at, base_version } = held.operation;
  const names = useLocalQuery(inWords, held).data;
  const words = useValueWords(table, payload);
  const dismiss = useDismissButton([held], text.dismiss.one);
  return (
    <Card
      title={names?.change}
      subtitle={text.causes[held.cause]}
      lines={[
        [text.user, names?.user],
        [t.sync.saved, made_at && formatMoment(made_at)],
        ...words.lines(payload, base_version === 0),
      ]}
    >
      {dismiss && <ActionRow actions={[dismiss]} />}
    </Card>
  );
}
