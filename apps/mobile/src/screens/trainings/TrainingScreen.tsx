import { listSessions, readTraining } from '@ngo/offline';
import {
  AddButton,
  Card,
  EmptyState,
  Loaded,
  PagedList,
  Screen,
  SectionHeading,
  UnsentMark,
} from '@/components';
import { formatDay, formatPoint } from '@/format';
import { useLocalQuery, usePagedQuery, useRecordHeader } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation';
import { TrainingCard } from './TrainingCard';

const text = t.trainings.sessions;

export function TrainingScreen() {
  const { id } = useParams('Training');
  const { navigate } = useAppNavigation();
  const query = useLocalQuery(readTraining, id);
  const sessions = usePagedQuery(listSessions, id);
  useRecordHeader('trainings', query.data, t.trainings, () => navigate('TrainingForm', { id }));
  const add = () => navigate('SessionForm', { trainingId: id });
  return (
    <Loaded query={query}>
      {(training) => (
        <Screen scroll={false} floating={<AddButton label={text.add} onPress={add} />}>
          <PagedList
            list={sessions}
            keyOf={(session) => session.id}
            header={
              <>
                <TrainingCard training={training} />
                <SectionHeading title={text.title} />
              </>
            }
            empty={<EmptyState icon="calendar-plus" title={text.none} message={text.noneHint} />}
            renderItem={(session) => (
              <Card
                title={formatDay(session.date)}
                subtitle={session.topic}
                pill={<UnsentMark row={session} />}
                lines={[
                  [text.location, formatPoint(session)],
                  [text.present, session.present],
                ]}
                onPress={() => navigate('Attendance', { sessionId: session.id })}
              />
            )}
          />
        </Screen>
      )}
    </Loaded>
  );
}
