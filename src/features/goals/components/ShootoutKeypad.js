import { getKickingTeam, getTeamName, listEligibleKickerIds } from '@toli/domain';
import { useState } from 'react';
import { Row } from '../../../components';
import { teamTones } from '../../../theme';
import { Key } from '../../matches/components/Key';
import { Keypad } from '../../matches/components/Keypad';
import { LastEventRow } from '../../matches/components/LastEventRow';
import { PlayerChips } from '../../matches/components/PlayerChips';
import { formatKick } from '../goalsLabels';

export function ShootoutKeypad({ session }) {
  const { match, roster, state } = session;
  const [selectedId, setSelectedId] = useState();
  const team = getKickingTeam(state.shootout);
  const teamName = getTeamName(match, team);
  const kickerIds = listEligibleKickerIds(state, team);
  const scorerId = kickerIds.find((id) => id === selectedId);
  const lastKick = state.shootout.kicks.at(-1);
  const keyProps = { caption: teamName, variant: 'title', height: 76 };

  function recordKick(kind) {
    session.recordEvents([{ type: 'shootout_kick', payload: { team, kind, scorerId } }]);
    setSelectedId(undefined);
  }

  return (
    <Keypad>
      <LastEventRow
        session={session}
        title={lastKick ? formatKick(session, lastKick) : 'Shoot-out started'}
        caption={`${teamName} next. Who takes it?`}
      />
      <PlayerChips
        key={team}
        players={kickerIds.map(roster.getPlayer)}
        value={scorerId}
        selectedIcon="check"
        onChange={setSelectedId}
      />
      <Row>
        <Key label="Missed" {...keyProps} onPress={() => recordKick('shootout_miss')} />
        <Key
          label="Scored"
          hapticType="impactMedium"
          {...keyProps}
          {...teamTones[team]}
          onPress={() => recordKick('shootout_goal')}
        />
      </Row>
    </Keypad>
  );
}
