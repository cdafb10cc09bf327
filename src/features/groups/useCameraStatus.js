import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

/**
 * Requests the camera permission, and checks it again on return from Settings. Returns `status`
 * (`pending`, `granted`, `denied` or `failed`) and the camera's `handleError`.
 */
export function useCameraStatus() {
  const { permissions } = useServices();
  const [status, setStatus] = useState('pending');
  const handleError = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    const storeResult = (isGranted) => setStatus(isGranted ? 'granted' : 'denied');
    permissions.requestPermission('camera').then(storeResult);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') permissions.checkPermission('camera').then(storeResult);
    });
    return () => subscription.remove();
  }, [permissions]);

  return { status, handleError };
}
