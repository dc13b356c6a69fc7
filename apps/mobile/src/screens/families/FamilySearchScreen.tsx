import { Screen } from '@/components';
import { FamilyList } from './FamilyList';

export function FamilySearchScreen() {
  return (
    <Screen scroll={false}>
      <FamilyList />
    </Screen>
  );
}
