import { convertPlayersToSides, getOpponent } from '@toli/domain';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { SectionHeader } from '../../../components';
import { CoinFlipButton } from '../../matches/components/CoinFlipButton';
import { SetupFrame } from '../../matches/components/SetupFrame';
import { RotationCard } from '../../teams/components/RotationCard';
import { formatSideSizes } from '../rallyText';
import { RallyRuleFields } from './RallyRuleFields';
import { ServeFields } from './ServeFields';

/** Drops a server or receiver who has left that side since being picked. */
function restrictServe({ team, serverId, receiverId }, sides) {
  return {
    team,
    ...(sides[team].includes(serverId) && { serverId }),
    ...(sides[getOpponent(team)].includes(receiverId) && { receiverId }),
  };
}

export function RallySetupForm({ setup }) {
  const { game, sport, lineup, roster, initialRules, hasLastRules, changeLineup, createMatch } =
    setup;
  const [rules, setRules] = useState(initialRules);
  const [pickedServe, setServe] = useState({ team: 'A' });
  const sides = convertPlayersToSides(lineup.players);
  const serve = restrictServe(pickedServe, sides);

  function startMatch() {
    createMatch({ rulesJson: rules, events: [{ type: 'serve_changed', payload: serve }] });
  }

  return (
    <SetupFrame
      setup={setup}
      submitLabel={`Start ${formatSideSizes({ sport, players: sides }).toLowerCase()} match`}
      onSubmit={startMatch}
    >
      <RotationCard
        game={game}
        sport={sport}
        roster={roster}
        lineup={lineup}
        onChange={changeLineup}
      />
      <SectionHeader
        title="First serve"
        action={<CoinFlipButton lineup={lineup} onFlip={(team) => setServe({ team })} />}
      />
      <ServeFields
        sport={sport}
        lineup={lineup}
        sides={sides}
        roster={roster}
        value={serve}
        onChange={setServe}
      />
      <SectionHeader
        title="Rules"
        note={hasLastRules && shallowEqual(rules, initialRules) && 'Same as last match'}
      />
      <RallyRuleFields sport={sport} rules={rules} onChange={setRules} />
    </SetupFrame>
  );
}
