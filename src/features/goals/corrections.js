import { getLeader, KINDS_BY_SPORT } from '@toli/domain';
import { sportIcons } from '../../theme';
import { CardSheet } from './components/CardSheet';
import { ScoreSheet } from './components/ScoreSheet';
import { ShootoutScoreSheet } from './components/ShootoutScoreSheet';
import { getScoreNoun } from './goalsLabels';

export const SHEETS_BY_TYPE = { score: ScoreSheet, card: CardSheet };

/** Returns the menu items that add to a match's record. The first adds a goal or a basket. */
export function listCorrectionItems(session) {
  const { sport, rules, score } = session.state;
  const isEnteredDraw =
    getLeader(score) === 'draw' && session.events.some((event) => event.type === 'result_entered');
  const buildItem = (icon, title, Sheet) => ({
    icon,
    title,
    onPress: () => session.openSheet(Sheet),
  });

  return [
    buildItem(sportIcons[sport], `Add a ${getScoreNoun(sport)}`, ScoreSheet),
    KINDS_BY_SPORT[sport].card.length > 0 && buildItem('cards-outline', 'Add a card', CardSheet),
    isEnteredDraw &&
      rules.shootoutKickCount > 0 &&
      buildItem('bullseye', 'Edit the shoot-out', ShootoutScoreSheet),
  ];
}
