import { CricketScorecard } from './components/scorecard/CricketScorecard';
import { CricketScorer } from './components/scorer/CricketScorer';
import { CricketResultForm } from './components/setup/CricketResultForm';
import { CricketSetupForm } from './components/setup/CricketSetupForm';

export const cricketViews = {
  SetupForm: CricketSetupForm,
  ResultForm: CricketResultForm,
  Scorer: CricketScorer,
  Scorecard: CricketScorecard,
};
