import { getEngine } from '@toli/domain';
import { cricketViews } from '../cricket/cricketViews';
import { goalsViews } from '../goals/goalsViews';
import { kabaddiViews } from '../kabaddi/kabaddiViews';
import { ralliesViews } from '../rallies/ralliesViews';

const VIEWS_BY_ENGINE = {
  cricket: cricketViews,
  goals: goalsViews,
  kabaddi: kabaddiViews,
  rallies: ralliesViews,
};

/** Returns the sport's `SetupForm`, `ResultForm`, `Scorer` and `Scorecard` components. */
export function getEngineViews(sport) {
  return VIEWS_BY_ENGINE[getEngine(sport).key];
}
