import { countRemainingBalls, formatCount, getCurrentInnings } from '@toli/domain';
import { ScorecardFrame } from '../../../matches/components/ScorecardFrame';
import { MatchCharts } from '../charts/MatchCharts';
import { BallByBallList } from './BallByBallList';
import { EnteredScorecard } from './EnteredScorecard';
import { InningsTables } from './InningsTables';

function formatSpareBalls({ state, outcome }) {
  if (outcome?.winner !== getCurrentInnings(state).team) return undefined;
  const ballCount = countRemainingBalls(state);
  return ballCount === 0 ? 'Off the last ball' : `${formatCount(ballCount, 'ball')} to spare`;
}

export function CricketScorecard({ session }) {
  if (session.state.enteredResult) return <EnteredScorecard session={session} />;
  return (
    <ScorecardFrame
      session={session}
      subtitle={formatSpareBalls(session)}
      tabs={[
        { label: 'Scorecard', content: <InningsTables session={session} /> },
        { label: 'Charts', content: <MatchCharts session={session} /> },
        {
          label: 'Ball by ball',
          content: <BallByBallList session={session} />,
          isScrollable: false,
        },
      ]}
    />
  );
}
