import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectInstallationId } from '../../store/settingsSlice';

/** Returns the user on this phone, as the scoring lock identifies them in the group of `roster`. */
export function useWriter({ viewer, isCaptain }) {
  const installationId = useSelector(selectInstallationId);
  const membershipId = viewer?.id;
  return useMemo(
    () => ({ membershipId, installationId, isCaptain }),
    [membershipId, installationId, isCaptain],
  );
}
