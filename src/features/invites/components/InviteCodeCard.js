import { buildInviteUrl } from '@toli/domain';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  LinkButton,
  Row,
  Text,
  useSheet,
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { createStyles, radius, sizes, spacing } from '../../../theme';

const TILE_HEIGHT = 48;

function CodeActions({ group }) {
  const { apiUrl, share } = useServices();
  const { openSheet } = useSheet();
  const enqueueWrite = useEnqueueWrite();

  function shareCode() {
    const url = buildInviteUrl(apiUrl, group.inviteCode);
    share.shareText(`Join ${group.name} on Toli with the code ${group.inviteCode}.\n${url}`);
  }

  function confirmNewCode() {
    openSheet(
      <ConfirmSheet
        title="Get a new code?"
        message={`${group.inviteCode} stops working, and so do the invites you’ve sent. Nobody leaves the group.`}
        confirmLabel="Get a new code"
        onConfirm={() =>
          enqueueWrite('regenerateInviteCode', { groupId: group.id, groupName: group.name })
        }
      />,
    );
  }

  return (
    <Row gap="lg">
      <LinkButton label="New code" icon="refresh" onPress={confirmNewCode} />
      <LinkButton label="Share" icon="share-variant-outline" onPress={shareCode} />
    </Row>
  );
}

function CodeTiles({ inviteCode }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyCode() {
    clipboard.setText(inviteCode);
    showToast({ message: 'Code copied' });
  }

  return (
    <Row align="stretch">
      <Row
        accessible
        role="img"
        aria-label={`Invite code ${[...inviteCode].join(' ')}`}
        gap="xs"
        isFlexible
      >
        {[...inviteCode].map((character, index) => (
          <Column key={index} isFlexible justify="center" style={styles.tile}>
            <Text
              variant="heading"
              color="accentText"
              align="center"
              allowFontScaling={false}
              style={styles.character}
            >
              {character}
            </Text>
          </Column>
        ))}
      </Row>
      <Button label="Copy" icon="content-copy" variant="secondary" isSmall onPress={copyCode} />
    </Row>
  );
}

/** `group.inviteCode` is null while the server has yet to issue the code. */
export function InviteCodeCard({ group }) {
  const styles = useStyles();
  const hasCode = group.inviteCode !== null;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapped>
        <Column justify="center" style={styles.label}>
          <Text variant="overline" color="textSubtle">
            Invite code
          </Text>
        </Column>
        {hasCode && <CodeActions group={group} />}
      </Row>
      {hasCode ? (
        <CodeTiles inviteCode={group.inviteCode} />
      ) : (
        <Column justify="center" style={[styles.tile, styles.pendingTile]}>
          <Text color="textSubtle" align="center">
            Your code shows here once it syncs
          </Text>
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginTop: spacing.sm, paddingTop: spacing.xxs },
  label: { minHeight: sizes.touchTarget },
  tile: { minHeight: TILE_HEIGHT, borderRadius: radius.sm, backgroundColor: colors.primarySubtle },
  // A W at the heading size fills a tile on a 360-wide screen.
  character: { fontSize: 25 },
  pendingTile: { backgroundColor: colors.surfaceMuted },
}));
