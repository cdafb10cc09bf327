import { canPostCard } from '@toli/domain';
import { ActivityIndicator } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, radius, spacing, useTheme } from '../../../theme';
import { useIsNarrowScreen } from '../../../utils/useIsNarrowScreen';

const ICON_SIZE = 24;

function ActionTile({ icon, label, isLoading, isDisabled, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const color = isDisabled ? 'textSubtle' : 'textDefault';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.tile, isNarrow && styles.compactTile]}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function describePostAction(match, uploadError) {
  if (uploadError) return { icon: 'refresh', label: 'Retry post' };
  if (match.post?.card) return { icon: 'check-circle-outline', label: 'Post again' };
  return { icon: 'account-group-outline', label: 'Post to group' };
}

/** `actions` is the result of useCardActions. Both share buttons open the system's share sheet. */
export function CardActions({ session, actions }) {
  const { match, roster } = session;
  const { shareProps, saveProps, postProps, isSaveDenied, uploadError } = actions;
  return (
    <>
      <Row align="stretch">
        <ActionTile icon="instagram" label="Instagram" {...shareProps} />
        <ActionTile
          icon={isSaveDenied ? 'download-off-outline' : 'tray-arrow-down'}
          label="Save"
          isDisabled={isSaveDenied}
          {...saveProps}
        />
        {roster.viewer && canPostCard(match, roster.viewer) && (
          <ActionTile {...describePostAction(match, uploadError)} {...postProps} />
        )}
      </Row>
      <Button label="Share on WhatsApp" icon="whatsapp" {...shareProps} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  compactTile: { minHeight: 60, gap: spacing.none },
  spinner: { height: ICON_SIZE },
}));
