import { useServices } from '../../../services/ServicesContext';
import { ScorerFrame } from '../../matches/components/ScorerFrame';
import { listRallyTabs } from '../rallyTabs';
import { formatMatchFormat } from '../rallyText';
import { MatchStats } from './MatchStats';
import { PointsBoard } from './PointsBoard';
import { RallyKeypad } from './RallyKeypad';
import { ServeSheet } from './ServeSheet';
import { SetScoresSheet } from './SetScoresSheet';
import { TennisBoard } from './TennisBoard';

export function RallyScorer({ session }) {
  const { state, outcome, canScore, recordEvents } = session;
  const { haptics } = useServices();
  const isInPlay = canScore && !state.clock.isPaused && !state.isTossDue;
  const Board = state.sport === 'tennis' ? TennisBoard : PointsBoard;

  function recordRally(team) {
    haptics.triggerFeedback('selection');
    recordEvents([{ type: 'rally', payload: { team } }]);
  }

  function pausePlay() {
    recordEvents([{ type: 'play_paused' }]);
  }

  const menuItems = [
    !state.clock.isPaused && { icon: 'pause', title: 'Pause', onPress: pausePlay },
    {
      icon: 'swap-vertical',
      title: 'Change server',
      onPress: () => session.openSheet(ServeSheet),
    },
    {
      icon: 'pencil-outline',
      title: 'Correct the score',
      onPress: () => session.openSheet(SetScoresSheet),
    },
  ];

  return (
    <ScorerFrame
      session={session}
      subtitle={formatMatchFormat(state)}
      menuItems={menuItems}
      viewerTabs={listRallyTabs(session)}
      keypad={<RallyKeypad session={session} />}
    >
      {outcome ? (
        <MatchStats session={session} />
      ) : (
        <Board
          session={session}
          onRally={isInPlay ? recordRally : null}
          onPause={isInPlay ? pausePlay : null}
        />
      )}
    </ScorerFrame>
  );
}
