import { changePointsPerSet, getSetNoun } from '@toli/domain';
import { ListCard, StepperRow, SwitchRow } from '../../../components';

const GAME_RANGE = { min: 2, max: 9 };
const POINT_RANGE = { min: 3, max: 50 };
const MAX_POINT_CAP = 99;

export function CustomTargetFields({ sport, rules, onChange }) {
  if (sport === 'tennis') {
    return (
      <ListCard>
        <StepperRow
          title="Games to win a set"
          {...GAME_RANGE}
          value={rules.gamesPerSet}
          onChange={(gamesPerSet) => onChange({ ...rules, gamesPerSet })}
        />
      </ListCard>
    );
  }

  const changeCap = (pointCap) => onChange({ ...rules, pointCap });
  return (
    <ListCard>
      <StepperRow
        title="Points to win"
        {...POINT_RANGE}
        value={rules.pointsPerSet}
        onChange={(points) => onChange(changePointsPerSet(rules, points))}
      />
      {rules.setsToWin > 1 && (
        <StepperRow
          title={`Deciding ${getSetNoun(sport)}`}
          min={POINT_RANGE.min}
          max={rules.pointsPerSet}
          value={rules.finalSetPoints}
          onChange={(finalSetPoints) => onChange({ ...rules, finalSetPoints })}
        />
      )}
      <SwitchRow
        title="Cap the score"
        caption="At the cap, one point is enough"
        value={rules.pointCap !== null}
        onChange={(hasCap) => changeCap(hasCap ? rules.pointsPerSet : null)}
      />
      {rules.pointCap !== null && (
        <StepperRow
          title="Cap"
          min={rules.pointsPerSet}
          max={MAX_POINT_CAP}
          value={rules.pointCap}
          onChange={changeCap}
        />
      )}
    </ListCard>
  );
}
