import { buildLeaderboard, listLeaderboards } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Column } from '../../../../components';
import { useRefetchOnChange } from '../../../../sync/useRefetchOnChange';
import { spacing } from '../../../../theme';
import { useRoster } from '../../../groups/useRoster';
import { useGetGroupStatsQuery } from '../../statsApi';
import { RankingList } from '../RankingList';
import { LeaderboardFallback } from './LeaderboardFallback';
import { LeaderboardHeading } from './LeaderboardHeading';
import { PlayedSportChip } from './PlayedSportChip';
import { Podium, PODIUM_SIZE } from './Podium';
import { ViewerRankCard } from './ViewerRankCard';

/** `children` precede the filters, and scroll with them. */
export function Leaderboard({ group, children }) {
  const [period, setPeriod] = useState('all_time');
  const [selectedSport, setSelectedSport] = useState();
  const [counterName, setCounterName] = useState();
  const { getPlayer, viewer } = useRoster(group.id);
  const query = useGetGroupStatsQuery({ groupId: group.id, period, sport: selectedSport });
  useRefetchOnChange(query, ['game']);

  // `data` outlives a change of filter, so the chips do not change while `currentData` loads.
  const sport = selectedSport ?? query.data?.sport ?? group.sport;
  const playedSports = query.data?.sports ?? [];
  const leaderboards = listLeaderboards(sport);
  const leaderboard =
    leaderboards.find((candidate) => candidate.counterName === counterName) ?? leaderboards[0];
  const entries = buildLeaderboard(query.currentData?.players ?? [], leaderboard.counterName);

  const header = (
    <Column gap="xs" style={styles.header}>
      {children}
      <ChipRow>
        <PlayedSportChip playedSports={playedSports} value={sport} onChange={setSelectedSport} />
        {leaderboards.map((option) => (
          <Chip
            key={option.counterName}
            label={option.label}
            isSelected={option === leaderboard}
            style={styles.chip}
            onPress={() => setCounterName(option.counterName)}
          />
        ))}
      </ChipRow>
      <LeaderboardHeading
        label={leaderboard.label}
        matchCount={query.currentData?.sports.find((played) => played.sport === sport)?.matchCount}
        period={period}
        onPeriodChange={setPeriod}
      />
      {entries.length > 0 ? (
        <Podium entries={entries} getPlayer={getPlayer} />
      ) : (
        <LeaderboardFallback
          query={query}
          sport={sport}
          label={leaderboard.label}
          period={period}
        />
      )}
      <ViewerRankCard entries={entries} viewer={viewer} />
    </Column>
  );

  return (
    <RankingList
      entries={entries.slice(PODIUM_SIZE)}
      getPlayer={getPlayer}
      ListHeaderComponent={header}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  chip: { flexGrow: 1 },
});
