import { TotalsResultForm } from '../../timed/components/TotalsResultForm';
import { isBasketSport } from '../goalsLabels';
import { GoalListForm } from './GoalListForm';

export function GoalsResultForm({ setup }) {
  return isBasketSport(setup.sport) ? (
    <TotalsResultForm setup={setup} />
  ) : (
    <GoalListForm setup={setup} />
  );
}
