import { TimedScorecard } from '../../timed/components/TimedScorecard';
import { listCorrectionItems, SHEETS_BY_TYPE } from '../corrections';
import { listPointSourceRows, PLAYER_COLUMNS } from '../kabaddiLabels';

export function KabaddiScorecard({ session }) {
  return (
    <TimedScorecard
      session={session}
      sheetsByType={SHEETS_BY_TYPE}
      playerColumns={PLAYER_COLUMNS}
      comparisonRows={listPointSourceRows(session.state)}
      correctionItems={listCorrectionItems(session)}
      timelineTabLabel="Raid by raid"
    />
  );
}
