import { TotalsResultForm } from '../timed/components/TotalsResultForm';
import { KabaddiScorecard } from './components/KabaddiScorecard';
import { KabaddiScorer } from './components/KabaddiScorer';
import { KabaddiSetupForm } from './components/KabaddiSetupForm';

export const kabaddiViews = {
  SetupForm: KabaddiSetupForm,
  ResultForm: TotalsResultForm,
  Scorer: KabaddiScorer,
  Scorecard: KabaddiScorecard,
};
