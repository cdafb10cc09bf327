import { getCricketPhase, getCurrentInnings, listCreaseIds } from '@toli/domain';
import { Column } from '../../../../components';
import { getEntryEditor } from '../../entryEditor';
import { useScorerLayout } from '../../useScorerLayout';
import { BattersSheet } from '../sheets/BattersSheet';
import { BowlerSheet } from '../sheets/BowlerSheet';
import { BattersCard } from './BattersCard';
import { BowlerCard } from './BowlerCard';
import { ExtraRunsRow, findOpenExtra } from './ExtraRunsRow';
import { RecentBalls } from './RecentBalls';
import { ScoreHeader } from './ScoreHeader';

export function Scoreboard({ session }) {
  const { state, roster, canScore, canCorrect, outcome } = session;
  const { isCompact, hasPartnership } = useScorerLayout();
  const editEntry = getEntryEditor(session);
  const innings = getCurrentInnings(state);
  const openExtra = findOpenExtra(session);
  const header = <ScoreHeader state={state} isCompact={isCompact} />;

  function swapStrike() {
    const [nonStrikerId, batterId] = listCreaseIds(innings);
    session.recordEvents([{ type: 'batters_changed', payload: { batterId, nonStrikerId } }]);
  }

  // The panel that asks for the next player fills the rest of the screen.
  if (canScore && getCricketPhase(state) !== 'delivery') return header;

  return (
    <>
      {header}
      <Column gap="sm">
        <BattersCard
          state={state}
          getPlayer={roster.getPlayer}
          hasPartnership={hasPartnership && !(canCorrect && openExtra)}
          isLive={!outcome}
          onPressStriker={canScore ? () => session.openSheet(BattersSheet) : undefined}
          onPressNonStriker={canScore ? swapStrike : undefined}
        />
        <BowlerCard
          innings={innings}
          getPlayer={roster.getPlayer}
          onPressBowler={canScore ? () => session.openSheet(BowlerSheet) : undefined}
          onEdit={editEntry}
        />
        {outcome && canCorrect && openExtra && <ExtraRunsRow session={session} entry={openExtra} />}
      </Column>
      {!canScore && (
        <RecentBalls innings={innings} getPlayer={roster.getPlayer} isLive={!outcome} />
      )}
    </>
  );
}
