import { computeRallyTeamStats } from '@toli/domain';
import { Card, SectionHeader } from '../../../components';
import { ComparisonBars } from '../../matches/components/ComparisonBars';
import { PlayerTables } from '../../matches/components/PlayerTables';
import { formatPlayDuration } from '../rallyText';

const COMMON_STATS = [
  { key: 'ralliesWon', label: 'Rallies won' },
  { key: 'wonOnServe', label: 'On serve' },
  { key: 'wonOnReturn', label: 'On return' },
  { key: 'longestRun', label: 'Longest run' },
];
const TENNIS_STATS = [...COMMON_STATS, { key: 'breakCount', label: 'Breaks' }];
const POINT_STATS = [...COMMON_STATS, { key: 'largestLead', label: 'Biggest lead' }];

const PLAYER_COLUMNS = [
  { figureName: 'winningShots', heading: 'Scored', name: 'Rallies scored', width: 50 },
  { figureName: 'serves', heading: 'Serves', name: 'Serves', width: 50 },
  { figureName: 'servesWon', heading: 'Won', name: 'Serves won' },
];

function TeamComparison({ session: { match, state } }) {
  const statsOfA = computeRallyTeamStats(state, 'A');
  const statsOfB = computeRallyTeamStats(state, 'B');
  const rows = (state.sport === 'tennis' ? TENNIS_STATS : POINT_STATS).map(({ key, label }) => ({
    label,
    score: { A: statsOfA[key], B: statsOfB[key] },
  }));
  return (
    <Card gap="sm">
      <SectionHeader
        title="Head to head"
        note={`${formatPlayDuration(state.clock.elapsedMs)} of play`}
      />
      <ComparisonBars match={match} rows={rows} />
    </Card>
  );
}

export function MatchStats({ session }) {
  const hasRallies = session.state.sets.some((set) => set.rallies.length > 0);
  return (
    <>
      {hasRallies && <TeamComparison session={session} />}
      <PlayerTables session={session} columns={PLAYER_COLUMNS} />
    </>
  );
}
