import { StyleSheet } from 'react-native';
import { Button, Row, SegmentedControl, useToast } from '../../../components';
import { getRacketFormat, RACKET_FORMATS } from '../racketFormats';

/** Both controls call `onRotate(sideSize)`, which selects the players who are due to play. */
export function RotationControls({ playingCount, availableCount, onRotate }) {
  const showToast = useToast();
  const format = getRacketFormat(playingCount);

  function handleRotate(sideSize) {
    const requiredCount = 2 * sideSize;
    if (availableCount >= requiredCount) onRotate(sideSize);
    else {
      showToast({
        icon: 'account-plus-outline',
        message: `That takes ${requiredCount} players. Add more first.`,
      });
    }
  }

  return (
    <Row>
      <SegmentedControl
        label="Format"
        options={RACKET_FORMATS}
        value={format.value}
        style={styles.format}
        onChange={(sideSize) => sideSize !== format.value && handleRotate(sideSize)}
      />
      {availableCount > 2 && (
        <Button
          label={format.rotateLabel}
          icon="autorenew"
          variant="secondary"
          isSmall
          style={styles.rotateButton}
          onPress={() => handleRotate(format.value)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ format: { flex: 1 }, rotateButton: { minWidth: 144 } });
