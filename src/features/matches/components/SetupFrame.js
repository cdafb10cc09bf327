import { convertPlayersToSides, getTeamName } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  Card,
  CourtIllustration,
  FieldError,
  LinkButton,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { formatNameList } from '../../../utils/names';
import { isNamedAfterPlayers } from '../matchTeams';
import { TeamHeading } from './TeamHeading';

function LineupHeading({ setup: { lineup, roster }, team }) {
  const players = convertPlayersToSides(lineup.players)[team].map(roster.getPlayer);
  const names = players.map((player) => player.shortName);
  const teamName = getTeamName(lineup, team);
  return (
    <TeamHeading
      team={team}
      name={teamName}
      caption={!isNamedAfterPlayers(teamName, players) && formatNameList(names)}
    />
  );
}

/** The frame of every sport's match setup. `children` are its rules. */
export function SetupFrame({ setup, submitLabel, error, onSubmit, children }) {
  const { game, sport, openTeamPicker } = setup;
  return (
    <Screen
      header={
        <AppBar title="Match setup" subtitle={`${formatDay(game.startsAt)} · ${game.venue}`}>
          <LinkButton
            label="Teams"
            aria-label="Change teams"
            icon="shuffle-variant"
            onPress={openTeamPicker}
          />
        </AppBar>
      }
    >
      <ScreenBody>
        <Card style={styles.teamsCard} onPress={openTeamPicker}>
          <Row align="flex-start" gap="none">
            <LineupHeading setup={setup} team="A" />
            <CourtIllustration sport={sport} width={68} strokeWidth={3} style={styles.court} />
            <LineupHeading setup={setup} team="B" />
          </Row>
        </Card>
        {children}
      </ScreenBody>
      <ScreenFooter>
        <FieldError message={error} />
        <Button label={submitLabel} onPress={onSubmit} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  teamsCard: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  court: { marginTop: spacing.xs },
});
