import { isBoundaryShot } from '@toli/domain';
import { useDispatch, useSelector } from 'react-redux';
import { OptionSheet } from '../../../../components';
import { selectShotPrompt, shotPromptChanged } from '../../../../store/settingsSlice';

/** For each value of the `shotPrompt` setting, its name and the deliveries that it asks about. */
export const SHOT_PROMPTS = {
  boundaries: { title: '4s and 6s', appliesTo: isBoundaryShot },
  scoring_shots: { title: 'Every run', appliesTo: (delivery) => delivery.runs > 0 },
  never: { title: 'Never', appliesTo: () => false },
};

export function ShotPromptSheet() {
  const dispatch = useDispatch();
  return (
    <OptionSheet
      title="Ask where the shot went"
      caption="Your answers draw the wagon wheel"
      options={Object.entries(SHOT_PROMPTS).map(([value, { title }]) => ({ value, title }))}
      value={useSelector(selectShotPrompt)}
      onSelect={(value) => dispatch(shotPromptChanged(value))}
    />
  );
}
