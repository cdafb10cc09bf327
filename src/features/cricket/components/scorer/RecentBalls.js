import { listOvers } from '@toli/domain';
import { ListCard, Row, Text } from '../../../../components';
import { LiveBadge } from '../../../matches/components/LiveBadge';
import { CommentaryRow, listCommentaryItems } from '../scorecard/CommentaryRow';

const RECENT_OVER_COUNT = 2;

export function RecentBalls({ innings, getPlayer, isLive }) {
  const items = listCommentaryItems(listOvers(innings).slice(-RECENT_OVER_COUNT));
  if (items.length === 0) return null;
  return (
    <>
      <Row justify="space-between">
        <Text role="heading" variant="subtitle">
          Ball by ball
        </Text>
        {isLive && <LiveBadge />}
      </Row>
      <ListCard>
        {items.map((item) => (
          <CommentaryRow key={item.id} item={item} getPlayer={getPlayer} />
        ))}
      </ListCard>
    </>
  );
}
