import { DISMISSAL_NAMES, getOpponent, isFielderDismissal, isRunningDismissal } from '@toli/domain';
import { OptionSheet, SegmentedRow, useSheet } from '../../../../components';
import { PlayerPicker } from '../../../matches/components/PlayerPicker';
import { OptionGrid } from '../OptionGrid';

/** These share the Other tile, which shows the short name of the selected one. */
const RARE_DISMISSAL_LABELS = { obstructing_field: 'Obstruct', hit_ball_twice: 'Hit twice' };
const FIELDER_LABELS = { caught: 'Caught by', stumped: 'Stumped by', run_out: 'Run out by' };

function DismissalGrid({ wicketTypes, value, onChange, onRetire }) {
  const { pushSheet } = useSheet();
  const commonTypes = wicketTypes.filter((wicketType) => !RARE_DISMISSAL_LABELS[wicketType]);
  const rareOptions = wicketTypes
    .filter((wicketType) => RARE_DISMISSAL_LABELS[wicketType])
    .map((wicketType) => ({ value: wicketType, title: DISMISSAL_NAMES[wicketType] }));
  const options = [
    ...commonTypes.map((wicketType) => ({ value: wicketType, label: DISMISSAL_NAMES[wicketType] })),
    onRetire && { value: 'retired', label: 'Retired' },
    { value: 'other', label: RARE_DISMISSAL_LABELS[value] ?? 'Other' },
  ].filter(Boolean);

  function handleChange(option) {
    if (option === 'retired') onRetire();
    else if (option !== 'other') onChange(option);
    else {
      pushSheet(
        <OptionSheet
          title="Other ways out"
          options={rareOptions}
          value={value}
          onSelect={onChange}
        />,
      );
    }
  }

  return (
    <OptionGrid
      label="How out"
      options={options}
      value={RARE_DISMISSAL_LABELS[value] ? 'other' : value}
      columnCount={options.length === 2 ? 2 : 4}
      onChange={handleChange}
    />
  );
}

/** How, who and by whom, for the wicket in `delivery`. The optional `onRetire` adds a tile. */
export function DismissalFields({ session, delivery, wicketTypes, onChange, onRetire }) {
  const { state, roster } = session;
  const { wicketType, batterId, nonStrikerId, bowlerId } = delivery;
  const batterIds = [batterId, nonStrikerId].filter(Boolean);
  const excludedIds = wicketType === 'stumped' ? [...batterIds, bowlerId] : batterIds;
  const fieldingTeam = getOpponent(state.innings[delivery.innings - 1].team);
  const fielderIds = state.players[fieldingTeam].filter((id) => !excludedIds.includes(id));

  return (
    <>
      <DismissalGrid
        wicketTypes={wicketTypes}
        value={wicketType}
        onChange={(value) => onChange({ wicketType: value, fielderId: undefined })}
        onRetire={onRetire}
      />
      {isRunningDismissal(wicketType) && batterIds.length === 2 && (
        <SegmentedRow
          label="Who’s out"
          options={batterIds.map((id) => ({ value: id, label: roster.getPlayer(id).shortName }))}
          value={delivery.dismissedId}
          onChange={(dismissedId) => onChange({ dismissedId })}
        />
      )}
      {isFielderDismissal(wicketType) && (
        <PlayerPicker
          label={FIELDER_LABELS[wicketType]}
          players={fielderIds.map(roster.getPlayer)}
          value={delivery.fielderId}
          onChange={(fielderId) => onChange({ fielderId })}
        />
      )}
    </>
  );
}
