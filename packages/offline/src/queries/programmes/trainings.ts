import type { Reader } from '../../store/store';
import {
  allOf,
  COMMUNITY_NAME,
  matches,
  selectRows,
  where,
  type Page,
  type Shown,
} from '../select';

interface TrainingFacts {
  community: string;
  initiative: string | null;
  sessions: number;
}
export type ListedTraining = Shown<'trainings'> & TrainingFacts;

const extra = {
  community: COMMUNITY_NAME,
  initiative: 'select name from initiatives where id = r.initiative_id and deleted = 0',
  sessions: 'select count(*) from sessions where training_id = r.id and deleted = 0',
};

/** The latest first, in one community or in all. */
export function listTrainings(sql: Reader, page: Page, search: string, communityId?: string) {
  return selectRows<'trainings', TrainingFacts>(sql, 'trainings', {
    extra,
    where: allOf(communityId && where('r.community_id = ?', communityId), matches(search)),
    orderBy: 'r.start desc, r.rowid desc',
    page,
  });
}

export async function readTraining(sql: Reader, id: string) {
  const [training] = await selectRows<'trainings', TrainingFacts>(sql, 'trainings', {
    extra,
    where: where('r.id = ?', id),
  });
  return training ?? null;
}

export function listSessions(sql: Reader, page: Page, trainingId: string) {
  return selectRows<'sessions', { present: number }>(sql, 'sessions', {
    extra: { present: 'select count(*) from attendance where session_id = r.id and deleted = 0' },
    where: where('r.training_id = ?', trainingId),
    orderBy: 'r.date, r.created_at, r.id',
    page,
  });
}
