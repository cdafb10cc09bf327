import { useNavigation } from '@react-navigation/native';
import { usePlanGate } from '../plans/usePlanGate';

/** Returns the handler of every Create group button. */
export function useOpenCreateGroup() {
  const navigation = useNavigation();
  const { guardGroupCreation } = usePlanGate();
  return () => guardGroupCreation(() => navigation.navigate('CreateGroup'));
}
