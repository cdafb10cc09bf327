import { formatCount, formatRupees, listMonthlyCollections, sumCollection } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  LegendItem,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  Text,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/dates';
import { Headline } from '../Headline';
import { CollectionChart } from './CollectionChart';

function PendingGameRow({ game, onReview }) {
  const dateText = formatDate(game.startsAt);
  return (
    <>
      <Divider />
      <Row>
        <Text color="textSubtle" style={styles.flexible}>
          {formatCount(game.pendingShareCount, 'share')} pending from {dateText}
        </Text>
        <LinkButton
          label="Review"
          aria-label={`Review payments from ${dateText}`}
          hasChevron
          onPress={() => onReview(game.id)}
        />
      </Row>
    </>
  );
}

export function CollectionCard({ games, onReview }) {
  const { collectedPaise, totalPaise } = sumCollection(games);
  const pendingGames = games.filter((game) => game.pendingShareCount > 0).reverse();

  if (totalPaise === 0) {
    return (
      <ListCard>
        <ListRow
          icon="wallet-outline"
          title="Nothing to collect"
          caption="Nobody had a share in these games"
        />
      </ListCard>
    );
  }
  return (
    <Card gap="md" style={styles.card}>
      <Column>
        <Row gap="md">
          <Text role="heading" variant="label" color="textSubtle" style={styles.flexible}>
            Collection
          </Text>
          <LegendItem color="inverse" label="Collected" />
          <LegendItem color="deliveryExtra" label="Pending" />
        </Row>
        <Headline value={formatRupees(collectedPaise)} caption={`of ${formatRupees(totalPaise)}`} />
      </Column>
      <CollectionChart collections={listMonthlyCollections(games)} />
      <Column>
        {pendingGames.map((game) => (
          <PendingGameRow key={game.id} game={game} onReview={onReview} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xxs }, flexible: { flex: 1 } });
