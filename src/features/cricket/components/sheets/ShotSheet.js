import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BottomSheet, Text, useSheet } from '../../../../components';
import { spacing } from '../../../../theme';
import { BallChip } from '../BallChip';
import { ShotField } from './ShotField';

/** Asks for the direction of the shot in `delivery`, and passes it to `onSelect` in degrees. */
export function ShotSheet({ delivery, caption, footer, onSelect }) {
  const { closeSheet } = useSheet();
  const { width, height } = useSafeAreaFrame();
  // The sheet draws the selected shot while it closes.
  const [shot, setShot] = useState(delivery);

  function handleSelect(angleDeg) {
    setShot({ ...delivery, angleDeg });
    onSelect(angleDeg);
    closeSheet();
  }

  return (
    <BottomSheet
      leading={<BallChip delivery={delivery} size={40} />}
      title="Where did it go?"
      caption={caption}
      footer={footer}
    >
      <ShotField
        shot={shot}
        size={Math.min(width - 2 * spacing.xl, height / 2)}
        onSelect={handleSelect}
      />
      <Text variant="caption" color="textSubtle" align="center">
        Tap the field. It saves and closes.
      </Text>
    </BottomSheet>
  );
}
