import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

/** `isDenied` is true from a refused request until the user returns from Settings with access. */
export function useGalleryPermission() {
  const { permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active') setIsDenied(!(await permissions.checkPermission('gallery')));
    });
    return () => subscription.remove();
  }, [isDenied, permissions]);

  async function requestAccess() {
    const isGranted = await permissions.requestPermission('gallery');
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestAccess };
}
