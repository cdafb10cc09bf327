import { RallyResultForm } from './components/RallyResultForm';
import { RallyScorecard } from './components/RallyScorecard';
import { RallyScorer } from './components/RallyScorer';
import { RallySetupForm } from './components/RallySetupForm';

export const ralliesViews = {
  SetupForm: RallySetupForm,
  ResultForm: RallyResultForm,
  Scorer: RallyScorer,
  Scorecard: RallyScorecard,
};
