import { ListCard } from '../../../../components';
import { createStyles, spacing } from '../../../../theme';
import { RankingRow } from '../RankingList';

const TOP_ENTRY_COUNT = 10;

/** Repeats the entry of `viewer` if it is below the first TOP_ENTRY_COUNT of `entries`. */
export function ViewerRankCard({ entries, viewer }) {
  const styles = useStyles();
  const entry = entries
    .slice(TOP_ENTRY_COUNT)
    .find(({ membershipId }) => membershipId === viewer?.id);
  if (!entry) return null;

  return (
    <ListCard style={styles.card}>
      <RankingRow entry={entry} player={viewer} maxRank={entries.at(-1).rank} />
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginTop: spacing.sm, backgroundColor: colors.primarySubtle },
}));
