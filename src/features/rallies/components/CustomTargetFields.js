import { changePointsPerSet, getSetNoun } from '@toli/domain';
import { ListCard, ListRow, Stepper, Switch } from '../../../components';

const GAME_RANGE = { min: 2, max: 9 };
const POINT_RANGE = { min: 3, max: 50 };
const MAX_POINT_CAP = 99;

function StepperRow({ title, ...stepperProps }) {
  return (
    <ListRow title={title} control={<Stepper label={title.toLowerCase()} {...stepperProps} />} />
  );
}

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
      <ListRow
        title="Cap the score"
        caption="At the cap, one point is enough"
        control={
          <Switch
            label="Cap the score"
            value={rules.pointCap !== null}
            onChange={(hasCap) => changeCap(hasCap ? rules.pointsPerSet : null)}
          />
        }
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
