import type { FunderReport, Reach } from '@ngo/offline';
import Papa from 'papaparse';
import { optionsOf } from '@/components';
import { t } from '@/i18n';

const text = t.initiatives.report;
const figures = optionsOf<keyof Reach>(t.initiatives.reach);

export function reportFile({ from, to, lines, total }: FunderReport) {
  const row = (initiative: string, community: string, reach: Reach) => [
    from,
    to,
    initiative,
    community,
    ...figures.map(({ value }) => reach[value]),
  ];
  const rows = [
    [
      text.from,
      text.to,
      t.initiatives.initiative,
      text.community,
      ...figures.map(({ label }) => label),
    ],
    ...lines.map((line) => row(line.initiative ?? text.noInitiative, line.community, line)),
    row(text.total, text.allCommunities, total),
  ];
  // Excel reads a CSV as UTF-8 only after a byte order mark. Where it splits at semicolons
  // instead, what follows one starts a cell, so a formula there is made text as well.
  const csv = Papa.unparse(rows, { escapeFormulae: true }).replace(/;(?=[\s"]*[=+\-@])/g, ";'");
  return { name: text.fileName(from, to), mimeType: 'text/csv', text: Papa.BYTE_ORDER_MARK + csv };
}
