import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { convertPlayersToSides, findSidesViolation, SPORTS } from '@toli/domain';
import { useState } from 'react';
import { TeamPicker } from '../../teams/components/TeamPicker';
import { buildInitialLineup } from '../../teams/initialLineup';
import { getEngineViews } from '../engineViews';
import { useMatchCreation } from '../useMatchCreation';
import { useMatchDefaults } from '../useMatchDefaults';

const Stack = createNativeStackNavigator();

/** A game's next match keeps the last teams, so it starts at the form. */
function getFirstStepName(game, lineup) {
  const isPlayable = !findSidesViolation(convertPlayersToSides(lineup.players), game.sport);
  return game.matches.length > 0 && isPlayable ? 'MatchForm' : 'PickTeams';
}

/** The team picker and the sport's form, as a stack, so that Back goes one step. */
export function NewMatchSteps({ game, group, roster, isLive }) {
  const { sport } = game;
  const defaults = useMatchDefaults(game);
  // Until it is edited, the picker's lineup follows the attendance and records as they load.
  const suggestedLineup = buildInitialLineup({ game, sport, roster, defaults });
  const [editedLineup, setEditedLineup] = useState(null);
  const [lineup, setLineup] = useState(suggestedLineup);
  const [firstStepName] = useState(() => getFirstStepName(game, lineup));
  const draftLineup = editedLineup ?? suggestedLineup;

  const { SetupForm, ResultForm } = getEngineViews(sport);
  const Form = isLive ? SetupForm : ResultForm;
  const setup = {
    game,
    group,
    sport,
    lineup,
    roster,
    initialRules: { ...SPORTS[sport].defaultRules, ...defaults.lastRules },
    hasLastRules: Boolean(defaults.lastRules),
    changeLineup,
    ...useMatchCreation({ game, roster, lineup, isLive }),
  };

  function changeLineup(nextLineup) {
    setEditedLineup(nextLineup);
    setLineup(nextLineup);
  }

  function confirmLineup(navigation) {
    changeLineup(draftLineup);
    navigation.navigate('MatchForm', undefined, { pop: true });
  }

  return (
    <Stack.Navigator initialRouteName={firstStepName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PickTeams">
        {({ navigation }) => (
          <TeamPicker
            game={game}
            sport={sport}
            lineup={draftLineup}
            defaults={defaults}
            onChange={setEditedLineup}
            onDone={() => confirmLineup(navigation)}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="MatchForm">
        {({ navigation }) => (
          <Form
            // A result's fields name players, so other players need a new form.
            key={isLive ? undefined : JSON.stringify(lineup.players)}
            setup={{ ...setup, openTeamPicker: () => navigation.push('PickTeams') }}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
