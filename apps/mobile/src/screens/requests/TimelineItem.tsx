import { isMove } from '@ngo/domain';
import type { RequestTimeline, Shown, TimelineEntry } from '@ngo/offline';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  Fill,
  Icon,
  IconButton,
  Pill,
  Row,
  Stack,
  Text,
  UnsentMark,
  type IconName,
} from '@/components';
import { formatMoment } from '@/format';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { makeStyles, radius, space } from '@/theme';
import { describeEvent, nameOf } from './describeEvent';

const { timeline: text, statuses } = t.requests;

const outcomes = {
  applied: null,
  merged: { label: text.merged, hint: text.mergedHint, tone: 'info' },
  not_applied: { label: text.notApplied, hint: text.notAppliedHint, tone: 'warning' },
} as const;

interface RailProps {
  icon: IconName;
  strong?: boolean;
  last: boolean;
  children: ReactNode;
}

function Rail({ icon, strong, last, children }: RailProps) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.item}>
      <View style={styles.rail}>
        <View style={[styles.marker, strong && styles.strong]}>
          <Icon name={icon} size={18} color={strong ? 'onPrimary' : 'primary'} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Fill style={styles.body}>{children}</Fill>
    </Row>
  );
}

function UpdateCard({ update, byline }: { update: Shown<'request_updates'>; byline: string }) {
  const outcome = outcomes[update.outcome];
  const move = text.move(statuses[update.from_status], statuses[update.to_status]);
  return (
    <Card
      title={isMove(update) ? move : text.note}
      subtitle={byline}
      pill={
        <>
          {outcome && <Pill label={outcome.label} tone={outcome.tone} />}
          <UnsentMark row={update} />
        </>
      }
    >
      {update.note !== '' && <Text>{update.note}</Text>}
      {outcome && (
        <Text variant="caption" color="muted">
          {outcome.hint}
        </Text>
      )}
    </Card>
  );
}

/** An update is a card on the rail; any other event is a plain line. */
export function TimelineItem({
  entry,
  timeline,
}: {
  entry: TimelineEntry;
  timeline: RequestTimeline;
}) {
  const { push } = useAppNavigation();
  const last = entry === timeline.entries.at(-1);
  const byline = text.byline(nameOf(entry.by, timeline), formatMoment(entry.at));
  if (entry.kind === 'update') {
    return (
      <Rail strong last={last} icon={isMove(entry.update) ? 'arrow-right' : 'comment-text-outline'}>
        <UpdateCard update={entry.update} byline={byline} />
      </Rail>
    );
  }
  const [icon, sentence] = describeEvent(entry, timeline);
  const record = entry.kind === 'delivered' ? entry.record : null;
  return (
    <Rail icon={icon} last={last}>
      <Row>
        <Fill>
          <Stack gap="xs">
            <Text variant="label">{sentence}</Text>
            {Boolean(record?.notes) && <Text variant="small">{record?.notes}</Text>}
            <Text variant="caption" color="muted">
              {byline}
            </Text>
            {record && <UnsentMark row={record} />}
          </Stack>
        </Fill>
        {record && !record.deleted && (
          <IconButton
            icon="pencil-outline"
            label={text.correct}
            onPress={() => push('ServiceRecordForm', { id: record.id })}
          />
        )}
      </Row>
    </Rail>
  );
}

const useStyles = makeStyles((colors) => ({
  item: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  marker: { padding: 7, borderRadius: radius.round, backgroundColor: colors.tint },
  strong: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { paddingBottom: space.lg },
}));
