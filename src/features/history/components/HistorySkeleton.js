import { Card, Column, Row, Skeleton, SkeletonBlock } from '../../../components';

export function HistorySkeleton({ cardCount }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="md">
          <SkeletonBlock width="60%" />
          <Row gap="md">
            <SkeletonBlock width={68} height={48} />
            <Column isFlexible gap="md">
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="55%" />
            </Column>
            <SkeletonBlock width={44} height={40} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
