import { formatPeriodRules, getOpponent, getTeamName } from '@toli/domain';
import { BreakKeypad } from '../../timed/components/BreakKeypad';
import { TimedScorer } from '../../timed/components/TimedScorer';
import { Timeline } from '../../timed/components/Timeline';
import { findLastEntry } from '../../timed/timedSession';
import { listCorrectionItems, SHEETS_BY_TYPE } from '../corrections';
import { PLAYER_COLUMNS } from '../kabaddiLabels';
import { useRaidDraft } from '../useRaidDraft';
import { MatCard } from './MatCard';
import { RaidKeypad } from './RaidKeypad';

export function KabaddiScorer({ session }) {
  const { match, state } = session;
  const [draft, changeDraft] = useRaidDraft(session);
  const correctionItems = listCorrectionItems(session);
  const isBreak = state.timer.status === 'break';
  const defendingTeam = getOpponent(draft.team);
  const switchItem = !isBreak && {
    icon: 'swap-horizontal',
    title: `Give this raid to ${getTeamName(match, defendingTeam)}`,
    onPress: () => changeDraft({ team: defendingTeam, scorerId: undefined }),
  };

  return (
    <TimedScorer
      session={session}
      subtitle={formatPeriodRules(state.rules)}
      playerColumns={PLAYER_COLUMNS}
      isCelebrated={findLastEntry(session)?.isAllOut}
      menuItems={[switchItem, ...correctionItems]}
      keypad={
        isBreak ? (
          <BreakKeypad session={session} />
        ) : (
          <RaidKeypad session={session} draft={draft} onChange={changeDraft} />
        )
      }
    >
      <Timeline
        session={session}
        sheetsByType={SHEETS_BY_TYPE}
        isNewestFirst
        header={<MatCard match={match} state={state} raidingTeam={isBreak ? null : draft.team} />}
      />
    </TimedScorer>
  );
}
