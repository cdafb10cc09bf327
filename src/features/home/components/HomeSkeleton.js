import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Row,
  ScreenBody,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components';
import { radius, sizes, spacing } from '../../../theme';

/** The geometry of Home: a live match, the next game, dues and two upcoming games. */
export function HomeSkeleton() {
  return (
    <ScreenBody>
      <Skeleton>
        <Card>
          <Row gap="lg">
            <SkeletonBlock width={60} height={24} />
            <SkeletonBlock width="66%" />
          </Row>
        </Card>
        <Card gap="md" style={styles.hero}>
          <SkeletonBlock width={96} height={12} />
          <SkeletonBlock width={184} height={32} />
          <SkeletonBlock width={140} height={32} />
          <Column gap="sm">
            <SkeletonBlock width={160} />
            <SkeletonBlock width={130} height={12} />
          </Column>
          <Row>
            <SkeletonBlock width={96} height={30} style={styles.avatars} />
            <SkeletonBlock width={90} height={12} />
          </Row>
          <Row>
            <SkeletonBlock height={sizes.control} style={styles.button} />
            <SkeletonBlock height={sizes.control} style={styles.button} />
          </Row>
        </Card>
        <SkeletonRows rowCount={1} />
        <SkeletonBlock width={90} style={styles.sectionTitle} />
        <SkeletonRows rowCount={2} />
      </Skeleton>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl, borderRadius: radius.xl },
  avatars: { borderRadius: radius.pill },
  button: { flex: 1, borderRadius: radius.md },
  sectionTitle: { marginVertical: spacing.xs },
});
