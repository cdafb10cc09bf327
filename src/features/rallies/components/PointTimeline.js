import { StyleSheet } from 'react-native';
import { Column, ListCardItem, Row, ScreenList, SectionHeader, Text } from '../../../components';
import { spacing } from '../../../theme';
import { listTimelineItems } from '../timelineItems';
import { PointChips } from './PointChips';

function TimelineItem({ item: { heading, title, scoreText, points, isLast } }) {
  return (
    <>
      {heading && <SectionHeader {...heading} style={styles.heading} />}
      <ListCardItem isFirst={heading !== null} isLast={isLast}>
        <Column gap="sm" style={styles.row}>
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="subtitle" weight={700} isTabular>
              {scoreText}
            </Text>
          </Row>
          <PointChips points={points} />
        </Column>
      </ListCardItem>
    </>
  );
}

export function PointTimeline({ session }) {
  return (
    <ScreenList
      data={listTimelineItems(session)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <TimelineItem item={item} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
});
