import { isFinal, requestAge } from '@ngo/domain';
import { readRequestTimeline, type RequestTimeline } from '@ngo/offline';
import { View } from 'react-native';
import {
  ActionRow,
  Button,
  Card,
  Loaded,
  Notice,
  Screen,
  SectionHeading,
  Stack,
  Text,
} from '@/components';
import { formatDay, formatMoment } from '@/format';
import { useLocalQuery, useNow, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';
import { describeAmount } from './describeEvent';
import { subjectOf } from './RequestCard';
import { RequestFlags } from './RequestPills';
import { RequestProgress } from './RequestProgress';
import { TimelineItem } from './TimelineItem';

const text = t.requests;

function Summary({ timeline }: { timeline: RequestTimeline }) {
  const { request, totals } = timeline;
  const { now, today } = useNow();
  return (
    <Card
      {...subjectOf(request)}
      lines={[
        [text.serviceType, request.service_name],
        [text.priority, text.priorities[request.priority]],
        [text.assignee, request.assignee_name ?? text.unassigned],
        [text.dueDate, request.due_date && formatDay(request.due_date)],
        [text.age, text.days(requestAge(request, now))],
        [text.resolvedOn, request.resolved_at && formatMoment(request.resolved_at)],
        [text.delivered, totals.map((total) => describeAmount(total, timeline)).join('\n')],
      ]}
    >
      {request.description !== '' && <Text>{request.description}</Text>}
      <RequestFlags request={request} today={today} />
    </Card>
  );
}

function RequestDetail({ timeline }: { timeline: RequestTimeline }) {
  const { request, entries, updates } = timeline;
  const { id, member_id, household_id, assignee_problem } = request;
  const { isAdmin } = useSession();
  const { push } = useAppNavigation();
  const closed = isFinal(request.status);
  const edit = () => push('RequestForm', { id });
  useHeader({
    title: request.service_name ?? text.one,
    actions: [{ icon: 'pencil-outline', label: text.edit, onPress: edit }],
  });
  const addUpdate = () => push('RequestUpdateForm', { requestId: id });
  return (
    <Screen
      footer={<Button label={closed ? text.update.addNote : text.update.add} onPress={addUpdate} />}
    >
      {isAdmin && assignee_problem && (
        <Notice
          tone="warning"
          message={text.assigneeProblems[assignee_problem]}
          action={{ label: text.reassignNow, onPress: edit }}
        />
      )}
      <RequestProgress timeline={timeline} />
      <Summary timeline={timeline} />
      <ActionRow
        actions={[
          request.status !== 'rejected' && {
            label: text.record.add,
            onPress: () => push('ServiceRecordForm', { requestId: id }),
          },
          closed && { label: text.again, onPress: () => push('RequestForm', { copyOf: id }) },
          member_id
            ? { label: text.openMember, onPress: () => push('Member', { id: member_id }) }
            : { label: text.openHousehold, onPress: () => push('Household', { id: household_id }) },
        ]}
      />
      <Stack gap="xs">
        <SectionHeading title={text.timeline.title} />
        <Text variant="small" color="muted">
          {text.timeline.updates(updates.length)}
        </Text>
      </Stack>
      <View>
        {entries.map((entry, index) => (
          <TimelineItem key={index} entry={entry} timeline={timeline} />
        ))}
      </View>
    </Screen>
  );
}

export function RequestScreen() {
  const query = useLocalQuery(readRequestTimeline, useParams('Request').id);
  return <Loaded query={query}>{(timeline) => <RequestDetail timeline={timeline} />}</Loaded>;
}
