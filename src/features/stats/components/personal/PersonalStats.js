import { useNavigation } from '@react-navigation/native';
import { sumRecords } from '@toli/domain';
import { useState } from 'react';
import {
  Button,
  EmptyState,
  ErrorState,
  ListCard,
  ScreenBody,
  ScreenSkeleton,
} from '../../../../components';
import { useRefetchOnChange } from '../../../../sync/useRefetchOnChange';
import { useGetPersonalStatsQuery } from '../../statsApi';
import { STATS_PERIOD_LABELS } from '../../statsText';
import { SportRecordRow } from './SportRecordRow';
import { SportTotalsCard } from './SportTotalsCard';
import { WinRateHero } from './WinRateHero';

function NoMatches({ period, onRefresh }) {
  const navigation = useNavigation();
  const periodText = `in the ${STATS_PERIOD_LABELS[period].toLowerCase()}`;
  return (
    <ScreenBody onRefresh={onRefresh}>
      <EmptyState
        sport="badminton"
        title={`No matches ${period === 'all_time' ? 'yet' : periodText}`}
        message="Play a scored match to see your wins, your form and your totals in each sport."
      >
        <Button
          label="Go to your groups"
          variant="secondary"
          onPress={() => navigation.navigate('Groups')}
        />
      </EmptyState>
    </ScreenBody>
  );
}

export function PersonalStats({ period }) {
  const [selectedSport, setSelectedSport] = useState();
  const query = useGetPersonalStatsQuery(period);
  useRefetchOnChange(query, ['game', 'group']);
  const { currentData: stats, error, refetch } = query;

  if (!stats && error) {
    return <ErrorState title="Couldn’t load your stats" error={error} onRetry={refetch} />;
  }
  if (!stats) return <ScreenSkeleton />;
  const { sports, recentResults } = stats;
  if (sports.length === 0) return <NoMatches period={period} onRefresh={refetch} />;

  const selectedStats = sports.find(({ sport }) => sport === selectedSport) ?? sports[0];
  return (
    <ScreenBody onRefresh={refetch}>
      <WinRateHero
        record={sumRecords(sports.map(({ totals }) => totals))}
        recentResults={recentResults}
      />
      <ListCard>
        {sports.map(({ sport, totals }) => (
          <SportRecordRow
            key={sport}
            sport={sport}
            record={totals}
            isSelected={sport === selectedStats.sport}
            onPress={() => setSelectedSport(sport)}
          />
        ))}
      </ListCard>
      <SportTotalsCard {...selectedStats} />
    </ScreenBody>
  );
}
