import { StyleSheet } from 'react-native';
import { Column, ListCardItem, ScreenList, SectionHeader } from '../../../components';
import { sizes } from '../../../theme';
import { useGameCounts } from '../../groups/useGameCounts';
import { useRoster } from '../../groups/useRoster';
import { buildSectionItems, sortPlayers } from '../rosterItems';
import { useMemberMenu } from '../useMemberMenu';
import { MemberRow } from './MemberRow';

/** A ScreenList of `players`: at most `maxMemberCount` members beside `membersAction`, then guests. */
export function RosterList({ group, players, maxMemberCount, membersAction, ...listProps }) {
  const { isCaptain } = useRoster(group.id);
  const gameCountsById = useGameCounts(group)?.gameCountsById;
  const listMenuItems = useMemberMenu(group);

  const sortedPlayers = sortPlayers(players, gameCountsById);
  const guestNote = isCaptain ? 'You reply and track dues for them' : 'Not on Toli yet';
  const items = [
    ...buildSectionItems(
      { title: 'Members', action: membersAction },
      sortedPlayers.filter((player) => !player.isGuest).slice(0, maxMemberCount),
    ),
    ...buildSectionItems(
      { title: 'Guests', note: guestNote },
      sortedPlayers.filter((player) => player.isGuest),
    ),
  ];

  function renderItem({ item: { header, player, isFirst, isLast } }) {
    if (header) {
      return (
        <Column justify="center" style={styles.header}>
          <SectionHeader {...header} />
        </Column>
      );
    }
    return (
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <MemberRow
          player={player}
          isOwner={player.userId === group.ownerId}
          gameCount={gameCountsById && (gameCountsById[player.id] ?? 0)}
          menuItems={isCaptain ? listMenuItems(player) : null}
        />
      </ListCardItem>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.touchTarget } });
