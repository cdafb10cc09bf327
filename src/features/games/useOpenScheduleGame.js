import { useNavigation } from '@react-navigation/native';
import { usePlanGate } from '../plans/usePlanGate';

/** Returns `openScheduleGame(group)`, which shows the plan's sheet first if the quota is spent. */
export function useOpenScheduleGame() {
  const navigation = useNavigation();
  const { guardGameCreation } = usePlanGate();
  return (group) =>
    guardGameCreation(group, ({ isBonus }) =>
      navigation.navigate('ScheduleGame', { groupId: group.id, isBonus }),
    );
}
