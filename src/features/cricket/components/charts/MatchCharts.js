import { listOvers } from '@toli/domain';
import { Column, EmptyState, useChartWidth } from '../../../../components';
import { RunsPerOverCard } from './RunsPerOverCard';
import { WagonWheelCard } from './WagonWheelCard';
import { WormCard } from './WormCard';

export function MatchCharts({ session }) {
  const { match, state } = session;
  const width = useChartWidth();
  const allInnings = state.innings.filter((innings) => listOvers(innings).length > 0);
  if (allInnings.length === 0) {
    return (
      <EmptyState
        sport="cricket"
        title="No charts yet"
        message="They appear after the first ball."
      />
    );
  }
  // A revision can leave the chase with fewer overs than the first innings had.
  const overCount = Math.max(state.rules.overCount, state.innings[0].currentOver.index + 1);

  return (
    <Column gap="sm">
      <WagonWheelCard session={session} width={width} />
      <RunsPerOverCard match={match} allInnings={allInnings} overCount={overCount} width={width} />
      <WormCard match={match} allInnings={allInnings} overCount={overCount} width={width} />
    </Column>
  );
}
