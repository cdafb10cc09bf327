import { GoalsResultForm } from './components/GoalsResultForm';
import { GoalsScorecard } from './components/GoalsScorecard';
import { GoalsScorer } from './components/GoalsScorer';
import { GoalsSetupForm } from './components/GoalsSetupForm';

export const goalsViews = {
  SetupForm: GoalsSetupForm,
  ResultForm: GoalsResultForm,
  Scorer: GoalsScorer,
  Scorecard: GoalsScorecard,
};
