import { buildScorePayload, getTeamName, TEAMS } from '@toli/domain';
import { Row } from '../../../components';
import { Key } from '../../matches/components/Key';
import { Keypad } from '../../matches/components/Keypad';
import { LastEventRow } from '../../matches/components/LastEventRow';
import { getPeriodEndControl } from '../../timed/periodEnd';
import { getCurrentClock } from '../../timed/timedSession';
import { formatLastEvent } from '../../timed/timedText';
import { useIsShortScreen } from '../../timed/useIsShortScreen';
import { CardSheet } from './CardSheet';
import { ScoreSheet } from './ScoreSheet';
import { TeamKey } from './TeamKey';

export function GoalKeypad({ session }) {
  const { match, state } = session;
  const periodEnd = getPeriodEndControl(session);
  const isShortScreen = useIsShortScreen();

  function recordGoal(team) {
    const payload = buildScorePayload({ team, kind: 'goal', clock: getCurrentClock(session) });
    const { events, violation } = session.recordEvents([{ type: 'score', payload }]);
    if (violation) return;
    session.openSheet(ScoreSheet, {
      entry: { id: events[0].id, ...payload },
      title: 'Who scored?',
      caption: `Already counted for ${getTeamName(match, team)}`,
      isOptional: true,
    });
  }

  return (
    <Keypad>
      <LastEventRow
        session={session}
        title={formatLastEvent(session)}
        caption={state.entries.length > 0 ? 'Tap any event to edit it' : 'Tap the side that scores'}
      />
      <Row>
        <Key label="Card" onPress={() => session.openSheet(CardSheet)} />
        <Key
          label="Own goal"
          onPress={() => session.openSheet(ScoreSheet, { initialKind: 'own_goal' })}
        />
        <Key label={periodEnd.label} onPress={periodEnd.onPress} />
      </Row>
      <Row>
        {TEAMS.map((team) => (
          <TeamKey
            key={team}
            match={match}
            team={team}
            label="+ Goal"
            height={isShortScreen ? 88 : 120}
            hapticType="impactMedium"
            onPress={() => recordGoal(team)}
          />
        ))}
      </Row>
    </Keypad>
  );
}
