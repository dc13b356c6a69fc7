import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from './routes';

/** Every route is in every tab's stack, so a record opens without leaving the tab. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackParams>>();

/** The params of the current screen, which must be the one named. */
export function useParams<Name extends keyof StackParams>(_name: Name) {
  return (useRoute().params ?? {}) as NonNullable<StackParams[Name]>;
}
