import { getTeamName, TEAMS } from '@toli/domain';
import { Button, Row } from '../../../components';
import { teamTones } from '../../../theme';
import { Key } from '../../matches/components/Key';
import { Keypad } from '../../matches/components/Keypad';
import { LastEventRow } from '../../matches/components/LastEventRow';
import { listTeamPlayers } from '../../matches/matchTeams';
import { describeLastRally, findLastRally } from '../lastRally';
import { ScorerChips } from './ScorerChips';

function PausedKeypad({ session }) {
  return (
    <Keypad>
      <LastEventRow
        session={session}
        title="Paused"
        caption="The score and the clock are on hold"
      />
      <Button
        label="Resume play"
        icon="play"
        onPress={() => session.recordEvents([{ type: 'play_resumed' }])}
      />
    </Keypad>
  );
}

function TossKeypad({ session }) {
  return (
    <Keypad>
      <LastEventRow
        session={session}
        title="Toss for the deciding set"
        caption="Who serves first?"
      />
      <Row>
        {TEAMS.map((team) => (
          <Key
            key={team}
            label={getTeamName(session.match, team)}
            caption="to serve"
            height={64}
            {...teamTones[team]}
            onPress={() => session.recordEvents([{ type: 'serve_changed', payload: { team } }])}
          />
        ))}
      </Row>
    </Keypad>
  );
}

export function RallyKeypad({ session }) {
  const { state, amendEvent } = session;
  if (state.clock.isPaused) return <PausedKeypad session={session} />;
  if (state.isTossDue) return <TossKeypad session={session} />;

  const rally = findLastRally(session)?.rally;
  const isSingles = TEAMS.every((team) => state.players[team].length === 1);
  return (
    <Keypad>
      <LastEventRow session={session} {...describeLastRally(session)} />
      {rally && !isSingles && (
        <ScorerChips
          players={listTeamPlayers(session, rally.team)}
          value={rally.scorerId}
          onChange={(scorerId) => amendEvent(rally.eventId, { team: rally.team, scorerId })}
        />
      )}
    </Keypad>
  );
}
