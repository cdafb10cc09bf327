import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { radius } from '../../../theme';

export function UndoButton({ session }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.triggerFeedback('selection');
    session.undoLastEvent();
  }

  return (
    <Button
      label="Undo"
      icon="undo-variant"
      variant="secondary"
      isSmall
      isDisabled={!session.canUndo}
      style={styles.button}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.pill } });
