import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Keeps the display on while the screen is focused and `isEnabled` is true. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      keepAwake.activateKeepAwake();
      return () => keepAwake.deactivateKeepAwake();
    }, [isEnabled, keepAwake]),
  );
}
