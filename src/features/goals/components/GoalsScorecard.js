import { countEntriesByKind, ENTRY_KINDS, getShootoutScore, sumScore } from '@toli/domain';
import { TimedScorecard } from '../../timed/components/TimedScorecard';
import { listCorrectionItems, SHEETS_BY_TYPE } from '../corrections';
import { isBasketSport, PLAYER_COLUMNS } from '../goalsLabels';
import { ShootoutCard } from './ShootoutCard';

function listComparisonRows(state) {
  return Object.entries(ENTRY_KINDS)
    .map(([kind, { name }]) => ({
      label: kind === 'goal' ? 'Open play' : name,
      score: countEntriesByKind(state, kind),
    }))
    .filter(({ score }) => sumScore(score) > 0);
}

export function GoalsScorecard({ session }) {
  const { state } = session;
  return (
    <TimedScorecard
      session={session}
      sheetsByType={SHEETS_BY_TYPE}
      playerColumns={PLAYER_COLUMNS}
      comparisonRows={listComparisonRows(state)}
      correctionItems={listCorrectionItems(session)}
      timelineTabLabel={isBasketSport(state.sport) ? 'Play by play' : undefined}
    >
      {getShootoutScore(state) && <ShootoutCard session={session} />}
    </TimedScorecard>
  );
}
