import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Column,
  Icon,
  MenuSheet,
  Row,
  Text,
  Touchable,
  useSheet,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDate, formatDay } from '../../../utils/dates';
import { getDueState } from '../dueLists';
import {
  formatDueGames,
  formatDueGroups,
  formatDuesAmount,
  formatDuesArithmetic,
  formatRefundReason,
  PENDING_APPEARANCE,
  STATE_APPEARANCES,
} from '../dueText';
import { useDueActions } from '../useDueActions';

const AVATAR_SIZE = 36;
const MAX_GAME_LINK_COUNT = 8;

function describeState(dues) {
  const [due] = dues;
  const state = getDueState(due);
  const isOwn = due.payer.isCurrentUser;
  if (state === 'claimed') {
    return { text: isOwn ? 'Yet to confirm' : 'Says it’s paid', color: 'info' };
  }
  if (state === 'refund') {
    return { text: isOwn ? 'Refund due to you' : 'Refund due from you', color: 'info' };
  }
  if (state !== 'owed') return { text: STATE_APPEARANCES[state].label };
  if (dues.length === 1 && due.paidPaise > 0) {
    return { text: `${formatDuesAmount(dues)} more after the split changed`, color: 'warning' };
  }
  return { text: dues.length === 1 ? due.groupName : formatDueGames(dues) };
}

function formatDetail(dues) {
  const [due] = dues;
  if (dues.length > 1) {
    return due.status === 'owed' ? formatDuesArithmetic(dues) : formatDueGames(dues);
  }
  const details = { owed: formatDuesArithmetic(dues), refund: formatRefundReason(due) };
  return `${formatDate(due.startsAt)} · ${details[getDueState(due)] ?? due.groupName}`;
}

/** The `dues` between the user and one other person. They have one state. */
export function PersonDuesRow({ dues }) {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const actions = useDueActions(dues);
  const { payer, collector, isManaged } = dues[0];
  const [viewer, person] = payer.isCurrentUser ? [payer, collector] : [collector, payer];
  const state = getDueState(dues[0]);
  const { text, color } = describeState(dues);
  const amount = formatDuesAmount(dues);
  const gameLinks = (viewer.isArchived ? [] : dues.slice(-MAX_GAME_LINK_COUNT)).map((due) => ({
    icon: 'wallet-outline',
    title: `Payments for ${formatDay(due.startsAt)}`,
    hasChevron: true,
    onPress: () => navigation.navigate('Payments', { gameId: due.gameId }),
  }));
  const menuItems = [...actions, ...gameLinks];

  function openMenu() {
    openSheet(
      <MenuSheet
        leading={<Avatar player={person} size={44} />}
        title={person.name}
        caption={`${STATE_APPEARANCES[state].label} · ${amount} · ${formatDueGroups(dues)}`}
        items={menuItems}
      />,
    );
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Touchable isDisabled={menuItems.length === 0} style={styles.summary} onPress={openMenu}>
        <Avatar player={person} size={AVATAR_SIZE} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {person.name}
          </Text>
          <Text variant="caption" weight={600} color={color}>
            {text}
          </Text>
          <Text variant="caption" color="textSubtle">
            {formatDetail(dues)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Row gap="none">
            <Text variant="subtitle" color={state === 'refund' ? 'info' : 'textDefault'}>
              {amount}
            </Text>
            {menuItems.length > 0 && <Icon name="chevron-right" color="textSubtle" />}
          </Row>
          {dues.some((due) => due.isPending) && <Badge {...PENDING_APPEARANCE} />}
        </Column>
      </Touchable>
      {isManaged && (state === 'claimed' || state === 'refund') && (
        <Button
          label={actions[0].title}
          aria-label={`${actions[0].title}, ${person.name}`}
          icon="check"
          variant={state === 'claimed' ? 'inverse' : 'secondary'}
          isSmall
          style={styles.button}
          onPress={actions[0].onPress}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { marginLeft: AVATAR_SIZE + spacing.md },
});
