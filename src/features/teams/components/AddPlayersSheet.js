import { FlashList } from '@shopify/flash-list';
import { formatCount, searchMemberships } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  BottomSheet,
  Button,
  CheckboxMark,
  ListRow,
  Row,
  Text,
  useSheet,
} from '../../../components';
import { sizes, spacing } from '../../../theme';
import { toggleItem } from '../../../utils/collections';
import { useGroup } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { AddGuestSheet } from '../../members/components/AddGuestSheet';
import { PlayerSearchField } from '../../members/components/PlayerSearch';
import { usePlanGate } from '../../plans/usePlanGate';

const MAX_VISIBLE_ROW_COUNT = 8;

function PlayerCheckbox({ player, isChecked, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-label={player.name}
      aria-checked={isChecked}
      leading={<Avatar player={player} />}
      title={player.name}
      minHeight={sizes.control}
      trailing={<CheckboxMark isChecked={isChecked} />}
      onPress={onPress}
    />
  );
}

/** Selects from the roster without `excludedIds`, or adds a guest. `onAdd` receives membership ids. */
export function AddPlayersSheet({ groupId, excludedIds, onAdd }) {
  const { pushSheet, closeAllSheets } = useSheet();
  const { guardMemberAddition } = usePlanGate();
  const group = useGroup(groupId);
  const [selectedIds, setSelectedIds] = useState([]);
  const [searchText, setSearchText] = useState('');
  const players = useRoster(groupId).players.filter((player) => !excludedIds.includes(player.id));
  const visibleRowCount = Math.min(Math.max(players.length, 1), MAX_VISIBLE_ROW_COUNT);

  function togglePlayer(id) {
    setSelectedIds((ids) => toggleItem(ids, id));
  }

  async function addPlayers(ids) {
    await closeAllSheets();
    onAdd(ids);
  }

  function openGuestSheet() {
    pushSheet(
      <AddGuestSheet
        groupId={groupId}
        onAdded={(guestId) => addPlayers([...selectedIds, guestId])}
      />,
    );
  }

  return (
    <BottomSheet
      title="Add players"
      caption="They’re marked present and share any cost"
      isScrollable={false}
      footer={
        <Row>
          <Button
            label="New guest"
            icon="account-plus-outline"
            variant="secondary"
            onPress={() => guardMemberAddition(group, openGuestSheet)}
          />
          <Button
            label={
              selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'player')}` : 'Add'
            }
            isFlexible
            isDisabled={selectedIds.length === 0}
            onPress={() => addPlayers(selectedIds)}
          />
        </Row>
      }
    >
      {players.length > MAX_VISIBLE_ROW_COUNT && (
        <PlayerSearchField value={searchText} onChange={setSearchText} />
      )}
      <View style={[styles.list, { height: visibleRowCount * sizes.control }]}>
        <FlashList
          data={searchMemberships(players, searchText)}
          keyExtractor={(player) => player.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.gutter}
          renderItem={({ item: player }) => (
            <PlayerCheckbox
              player={player}
              isChecked={selectedIds.includes(player.id)}
              onPress={() => togglePlayer(player.id)}
            />
          )}
          ListEmptyComponent={
            <Text color="textSubtle">
              {searchText ? 'Nobody else has that name.' : 'The whole group is already here.'} Add
              someone new as a guest.
            </Text>
          }
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  list: { flexShrink: 1 },
});
