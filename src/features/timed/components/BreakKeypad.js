import { getLeader, getPeriodName, isFinalPeriod } from '@toli/domain';
import { Button, Row } from '../../../components';
import { EndMatchSheet } from '../../matches/components/EndMatchSheet';
import { Keypad } from '../../matches/components/Keypad';
import { LastEventRow } from '../../matches/components/LastEventRow';
import { formatLastEvent } from '../timedText';

/** The keypad between periods. `tiebreakButton` is a sport's alternative to extra time. */
export function BreakKeypad({ session, tiebreakButton }) {
  const { rules, score, timer } = session.state;
  const isFullTime = isFinalPeriod(rules, timer.period);
  const isTiebreakOffered = isFullTime && getLeader(score) === 'draw';
  const startProps = {
    label: `Start ${getPeriodName(rules, timer.period + 1).toLowerCase()}`,
    onPress: () => session.recordEvents([{ type: 'period_started' }]),
  };

  return (
    <Keypad>
      <LastEventRow
        session={session}
        title={formatLastEvent(session)}
        caption={isTiebreakOffered ? 'Scores are level. Play on?' : 'The clock is stopped'}
      />
      {isTiebreakOffered && (
        <Row>
          <Button variant="secondary" isFlexible {...startProps} />
          {tiebreakButton}
        </Row>
      )}
      {isFullTime ? (
        <Button
          label="End match"
          icon="flag-checkered"
          onPress={() => session.openSheet(EndMatchSheet)}
        />
      ) : (
        <Button icon="play" {...startProps} />
      )}
    </Keypad>
  );
}
