import { StepperRow } from '../../../components';
import { EntrySheet } from '../../timed/components/EntrySheet';
import { TeamField } from '../../timed/components/TeamField';
import { useFields } from '../../timed/useFields';

const MAX_TECHNICAL_POINTS = 5;

/** Adds technical points, or edits `entry`. */
export function TechnicalPointSheet({ session, entry }) {
  const [{ team, points }, changeFields] = useFields(entry ?? { team: 'A', points: 1 });
  return (
    <EntrySheet
      session={session}
      entry={entry}
      type="technical_point"
      payload={{ team, kind: 'technical_point', points }}
      noun={points === 1 ? 'point' : 'points'}
      title="Technical point"
      caption="Nobody goes out or is revived"
    >
      <TeamField
        label="Awarded to"
        teams={session.match}
        value={team}
        onChange={(value) => changeFields({ team: value })}
      />
      <StepperRow
        title="Points"
        minHeight={62}
        value={points}
        min={1}
        max={MAX_TECHNICAL_POINTS}
        onChange={(value) => changeFields({ points: value })}
      />
    </EntrySheet>
  );
}
