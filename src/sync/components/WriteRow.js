import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../api/errorMessages';
import { Badge, Button, Column, FieldError, ListRow, Row } from '../../components';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { writesDiscarded, writesRetried } from '../queueSlice';
import { describeBatch } from '../writeBatches';

// No later change can make the server accept a write that it refused with one of these codes.
const PERMANENT_ERROR_CODES = [
  'closing_time_passed',
  'game_cancelled',
  'invalid_image',
  'poll_closed',
];

function formatTimeRange(batch) {
  const startText = formatTime(batch[0].createdAt);
  const endText = formatTime(batch.at(-1).createdAt);
  return startText === endText ? startText : `${startText} to ${endText}`;
}

/** One request in the sync sheet. A refused one shows its reason and what the user can do. */
export function WriteRow({ batch, onDiscarded }) {
  const dispatch = useDispatch();
  const { icon, title, caption, detail } = describeBatch(batch);
  const { error } = batch[0];
  const ids = batch.map((write) => write.id);

  function discardBatch() {
    dispatch(writesDiscarded({ ids }));
    onDiscarded();
  }

  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        caption={[caption, formatTimeRange(batch)].filter(Boolean).join(' · ')}
        trailing={
          error ? (
            <Badge label="Not saved" tone="danger" />
          ) : (
            <Badge label="Waiting" icon="clock-outline" />
          )
        }
      />
      {detail && <View style={styles.detail}>{detail}</View>}
      {error && (
        <Column gap="sm" style={styles.detail}>
          <FieldError message={getErrorMessage(error)} />
          <Row>
            {!PERMANENT_ERROR_CODES.includes(error.code) && (
              <Button
                label="Retry"
                variant="inverse"
                isSmall
                isFlexible
                onPress={() => dispatch(writesRetried({ ids }))}
              />
            )}
            <Button label="Discard" variant="secondary" isSmall isFlexible onPress={discardBatch} />
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ detail: { paddingLeft: 34, paddingBottom: spacing.md } });
