import {
  formatInningsScore,
  getCricketPhase,
  getCurrentInnings,
  getOpponent,
  getTeamName,
} from '@toli/domain';
import { formatDay } from '../../../../utils/dates';
import { ScorerFrame } from '../../../matches/components/ScorerFrame';
import { listScorerMenuItems } from '../../scorerMenuItems';
import { MatchCharts } from '../charts/MatchCharts';
import { InningsTables } from '../scorecard/InningsTables';
import { DeliveryKeypad } from './DeliveryKeypad';
import { InningsStart } from './InningsStart';
import { NextBatterPanel } from './NextBatterPanel';
import { NextBowlerPanel } from './NextBowlerPanel';
import { Scoreboard } from './Scoreboard';

const PANELS = { delivery: DeliveryKeypad, batter: NextBatterPanel, bowler: NextBowlerPanel };
const INNINGS_START_TITLES = { openers: 'Openers', innings_break: 'Innings break' };

function formatSituation({ match, state }) {
  const opponentName = getTeamName(match, getOpponent(getCurrentInnings(state).team));
  if (state.innings.length === 1) return `Batting first v ${opponentName}`;
  if (state.revisedTarget) return `Revised target ${state.revisedTarget}`;
  const possessive = opponentName.endsWith('s') ? '’' : '’s';
  return `Chasing ${opponentName}${possessive} ${formatInningsScore(state.innings[0])}`;
}

export function CricketScorer({ session }) {
  const { game, match, state } = session;
  const phase = getCricketPhase(state);
  const startTitle = INNINGS_START_TITLES[phase];
  const Panel = PANELS[phase];

  return (
    <ScorerFrame
      session={session}
      title={startTitle ?? getTeamName(match, getCurrentInnings(state).team)}
      subtitle={
        startTitle ? `${formatDay(game.startsAt)} · ${game.venue}` : formatSituation(session)
      }
      menuItems={listScorerMenuItems(session)}
      viewerTabs={[
        { label: 'Scorecard', content: <InningsTables session={session} /> },
        { label: 'Charts', content: <MatchCharts session={session} /> },
      ]}
      keypad={Panel && <Panel session={session} />}
      isScrollable={!startTitle}
    >
      {startTitle ? (
        <InningsStart key={phase} session={session} />
      ) : (
        <Scoreboard session={session} />
      )}
    </ScorerFrame>
  );
}
