import { PlayerTotals } from './PlayerTotals';
import { TeamComparison } from './TeamComparison';

export function MatchStats({ session }) {
  const hasRallies = session.state.sets.some((set) => set.rallies.length > 0);
  return (
    <>
      {hasRallies && <TeamComparison state={session.state} />}
      <PlayerTotals session={session} />
    </>
  );
}
