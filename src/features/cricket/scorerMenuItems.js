import { isCricketEventAllowed } from '@toli/domain';
import { BattersSheet } from './components/sheets/BattersSheet';
import { BowlerSheet } from './components/sheets/BowlerSheet';
import { EndInningsSheet } from './components/sheets/EndInningsSheet';
import { PenaltySheet } from './components/sheets/PenaltySheet';
import { RetireSheet } from './components/sheets/RetireSheet';
import { RevisionSheet } from './components/sheets/RevisionSheet';
import { ShotPromptSheet } from './components/sheets/ShotPromptSheet';

const MENU_ITEMS = [
  { icon: 'cricket', title: 'Change batters', eventType: 'batters_changed', Sheet: BattersSheet },
  { icon: 'tennis-ball', title: 'Change bowler', eventType: 'bowler_changed', Sheet: BowlerSheet },
  { icon: 'exit-run', title: 'Retire a batter', eventType: 'batter_retired', Sheet: RetireSheet },
  {
    icon: 'flag-outline',
    title: 'Penalty runs',
    eventType: 'penalty_awarded',
    Sheet: PenaltySheet,
  },
  {
    icon: 'weather-rainy',
    title: 'Revise overs or target',
    eventType: 'overs_revised',
    Sheet: RevisionSheet,
  },
  {
    icon: 'chart-pie',
    title: 'Ask where the shot went',
    eventType: 'delivery',
    Sheet: ShotPromptSheet,
  },
  {
    icon: 'stop-circle-outline',
    title: 'End the innings',
    eventType: 'innings_ended',
    Sheet: EndInningsSheet,
  },
];

/** Returns the menu items whose events the match allows now. */
export function listScorerMenuItems(session) {
  return MENU_ITEMS.filter(({ eventType }) => isCricketEventAllowed(session.state, eventType)).map(
    ({ icon, title, Sheet }) => ({
      icon,
      title,
      onPress: () => session.openSheet(Sheet),
    }),
  );
}
