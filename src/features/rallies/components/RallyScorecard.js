import { findWinnerBySets } from '@toli/domain';
import { Text } from '../../../components';
import { FinalScoreCard } from '../../matches/components/FinalScoreCard';
import { ScorecardFrame } from '../../matches/components/ScorecardFrame';
import { listRallyTabs } from '../rallyTabs';
import { formatMatchFormat } from '../rallyText';
import { MatchStats } from './MatchStats';
import { SetScoresSheet } from './SetScoresSheet';
import { TennisSetTable } from './TennisSetTable';

function ScorecardTab({ session }) {
  const { state, outcome } = session;
  const ScoreCard = state.sport === 'tennis' ? TennisSetTable : FinalScoreCard;
  return (
    <>
      <ScoreCard session={session} />
      {outcome && !findWinnerBySets(state) && (
        <Text variant="caption" color="textSubtle" align="center">
          This match ended early.
        </Text>
      )}
      <MatchStats session={session} />
    </>
  );
}

export function RallyScorecard({ session }) {
  const correctionItem = {
    icon: 'pencil-outline',
    title: 'Correct the score',
    onPress: () => session.openSheet(SetScoresSheet),
  };
  return (
    <ScorecardFrame
      session={session}
      subtitle={formatMatchFormat(session.state)}
      menuItems={session.canCorrect ? [correctionItem] : []}
      tabs={[
        { label: 'Scorecard', content: <ScorecardTab session={session} /> },
        ...listRallyTabs(session),
      ]}
    />
  );
}
