import { formatScoreCall, isDeuce } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components';
import { CourtNet } from './CourtNet';
import { PointsHalf } from './PointsHalf';
import { SetStrip } from './SetStrip';
import { SingleSetBar } from './SingleSetBar';

/** The scoreboard of every rally sport but tennis: the sets, above a court with team A in front. */
export function PointsBoard({ session, onRally, onPause }) {
  const { state } = session;
  return (
    <>
      {state.rules.setsToWin > 1 ? (
        <SetStrip state={state} />
      ) : (
        <SingleSetBar state={state} onPause={onPause} />
      )}
      <Column style={styles.court}>
        <PointsHalf session={session} team="B" onRally={onRally} />
        <CourtNet label={formatScoreCall(state) ?? (isDeuce(state) ? 'Deuce' : null)} />
        <PointsHalf session={session} team="A" onRally={onRally} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ court: { flex: 1, minHeight: 330 } });
