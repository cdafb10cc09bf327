import { findPresetIndex, getMaxSetCount, getSetNoun, RALLY_PRESETS } from '@toli/domain';
import { useState } from 'react';
import { Card, SegmentedRow, Text } from '../../../components';
import { formatMarginRule } from '../rallyText';
import { CustomTargetFields } from './CustomTargetFields';
import { TennisRuleFields } from './TennisRuleFields';

const CUSTOM_INDEX = -1;
const SCORING_MODE_OPTIONS = [
  { value: 'side_out', label: 'Side-out' },
  { value: 'rally', label: 'Every rally' },
];

function listLengthOptions(sport) {
  const setsToWinValues = sport === 'table_tennis' ? [1, 2, 3, 4] : [1, 2, 3];
  return setsToWinValues.map((setsToWin) => ({
    value: setsToWin,
    label: String(getMaxSetCount({ setsToWin })),
  }));
}

function listPresetOptions(sport) {
  const options = RALLY_PRESETS[sport].map((preset, index) => ({
    value: index,
    label: String(preset.pointsPerSet ?? preset.gamesPerSet),
  }));
  return [...options, { value: CUSTOM_INDEX, label: 'Custom' }];
}

function formatLength({ sport, rules: { setsToWin } }) {
  const noun = getSetNoun(sport);
  return setsToWin === 1 ? `A single ${noun}` : `First to ${setsToWin} ${noun}s`;
}

export function RallyRuleFields({ sport, rules, onChange }) {
  const [presetIndex, setPresetIndex] = useState(() => findPresetIndex({ sport, rules }));

  function selectPreset(index) {
    setPresetIndex(index);
    if (index !== CUSTOM_INDEX) onChange({ ...rules, ...RALLY_PRESETS[sport][index] });
  }

  return (
    <>
      <Card gap="sm">
        <SegmentedRow
          label="Best of"
          options={listLengthOptions(sport)}
          value={rules.setsToWin}
          onChange={(setsToWin) => onChange({ ...rules, setsToWin })}
        />
        <SegmentedRow
          label={sport === 'tennis' ? 'Games' : 'Points'}
          options={listPresetOptions(sport)}
          value={presetIndex}
          onChange={selectPreset}
        />
        {sport === 'pickleball' && (
          <SegmentedRow
            label="Scoring"
            options={SCORING_MODE_OPTIONS}
            value={rules.scoringMode}
            onChange={(scoringMode) => onChange({ ...rules, scoringMode })}
          />
        )}
        <Text variant="caption" color="textSubtle">
          {formatLength({ sport, rules })}. {formatMarginRule({ sport, rules })}.
        </Text>
      </Card>
      {presetIndex === CUSTOM_INDEX && (
        <CustomTargetFields sport={sport} rules={rules} onChange={onChange} />
      )}
      {sport === 'tennis' && <TennisRuleFields rules={rules} onChange={onChange} />}
    </>
  );
}
