import { formatCount } from '@toli/domain';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  Icon,
  ListCardItem,
  ListRow,
  RadioMark,
  ScreenList,
  Text,
} from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

function ChoiceRow({ isSelected, ...rowProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.choice, isSelected && styles.selectedChoice]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        minHeight={56}
        trailing={<RadioMark isSelected={isSelected} />}
        {...rowProps}
      />
    </View>
  );
}

function NewPlayerIcon() {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.newPlayerIcon}>
      <Icon name="account-plus-outline" />
    </Column>
  );
}

function listChoices({ guests, isFull }) {
  const guestChoices = guests.map(({ id, name, gameCount }) => ({
    guestId: id,
    leading: <Avatar player={{ name, isGuest: true }} />,
    title: name,
    caption: gameCount > 0 ? `Guest · ${formatCount(gameCount, 'game')}` : 'Guest',
  }));
  if (isFull || guests.length === 0) return guestChoices;
  return [...guestChoices, { leading: <NewPlayerIcon />, title: 'No, I’m new here' }];
}

/** `children`, then the guests of `preview`. An undefined `selectedGuestId` is a new player. */
export function GuestChoiceList({ preview, selectedGuestId, onSelect, children }) {
  const styles = useStyles();
  const choices = listChoices(preview);
  return (
    <ScreenList
      data={choices}
      keyExtractor={(choice) => choice.guestId ?? 'new'}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {children}
          {choices.length > 0 && (
            <Column gap="xxs" style={styles.question}>
              <Text role="heading" variant="title">
                Are you one of these guests?
              </Text>
              <Text color="textSubtle">Pick your name to keep your scores and dues.</Text>
            </Column>
          )}
        </Column>
      }
      renderItem={({ item: { guestId, ...rowProps }, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === choices.length - 1}>
          <ChoiceRow
            {...rowProps}
            isSelected={guestId === selectedGuestId}
            onPress={() => onSelect(guestId)}
          />
        </ListCardItem>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: spacing.md },
  question: { marginTop: spacing.sm },
  choice: {
    marginHorizontal: -10,
    marginVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.md,
  },
  selectedChoice: { backgroundColor: colors.primarySubtle },
  newPlayerIcon: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
