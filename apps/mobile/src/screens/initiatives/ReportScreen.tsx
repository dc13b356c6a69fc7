import { fields } from '@ngo/domain';
import { funderReport, type Reach } from '@ngo/offline';
import { useState } from 'react';
import { z } from 'zod';
import { ActionRow, Card, EmptyState, optionsOf, PagedList, Screen } from '@/components';
import { DateField } from '@/components/form';
import { useAppForm } from '@/components/form/useAppForm';
import { formatDay } from '@/format';
import { useAction, useLocalQuery, useNow, useSession } from '@/hooks';
import { t } from '@/i18n';
import { shareFile } from '@/platform/shareFile';
import { InitiativeField } from './InitiativeField';
import { reportFile } from './reportFile';

const text = t.initiatives.report;

const schema = z
  .object({
    from: fields.date().schema,
    to: fields.date().schema,
    initiative_id: z.string().nullable(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: text.backwards });
type Choice = z.output<typeof schema>;

const filterOf = ({ initiative_id, ...period }: Choice) => ({
  initiativeId: initiative_id,
  period,
});

const linesOf = (reach: Reach) =>
  optionsOf<keyof Reach>(t.initiatives.reach).map(({ value, label }): [string, string] => [
    label,
    reach[value].toLocaleString(),
  ]);

export function ReportScreen() {
  const { store } = useSession().workspace;
  const { today } = useNow();
  const [choice, setChoice] = useState<Choice>({
    from: `${today.slice(0, 4)}-01-01`,
    to: today,
    initiative_id: null,
  });
  const { control, submit, submitWith } = useAppForm({
    schema,
    defaults: choice,
    onSubmit: setChoice,
  });
  const { data: report, error, retry } = useLocalQuery(funderReport, filterOf(choice));

  // The file follows what the fields say now, even if they have not been shown yet.
  const share = useAction(async (chosen: Choice) => {
    setChoice(chosen);
    await shareFile(
      reportFile(await store.readForScreen((sql) => funderReport(sql, filterOf(chosen)))),
    );
  });

  const header = (
    <>
      <DateField control={control} name="from" label={text.from} />
      <DateField control={control} name="to" label={text.to} />
      <InitiativeField control={control} noneLabel={text.allInitiatives} />
      <ActionRow
        actions={[
          { label: text.show, variant: 'primary', onPress: submit },
          {
            label: text.export,
            icon: 'tray-arrow-down',
            busy: share.busy,
            onPress: () => submitWith(share.run),
          },
        ]}
      />
      {report && report.lines.length > 0 && (
        <Card
          title={`${text.total}, ${formatDay(report.from)} – ${formatDay(report.to)}`}
          subtitle={text.totalHint}
          lines={linesOf(report.total)}
        />
      )}
    </>
  );
  return (
    <Screen scroll={false}>
      <PagedList
        list={{ items: report?.lines, error, retry }}
        keyOf={({ key }) => key}
        header={header}
        empty={<EmptyState icon="chart-box-outline" title={text.empty} message={text.emptyHint} />}
        renderItem={(line) => (
          <Card
            title={line.initiative ?? text.noInitiative}
            subtitle={line.community}
            lines={linesOf(line)}
          />
        )}
      />
    </Screen>
  );
}
