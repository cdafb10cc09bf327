import { useSheet } from '../../components';
import { RaidSheet } from './components/RaidSheet';
import { TechnicalPointSheet } from './components/TechnicalPointSheet';

export const SHEETS_BY_TYPE = { raid: RaidSheet, technical_point: TechnicalPointSheet };

/** Returns the menu items that add a raid and a technical point. */
export function useCorrectionItems(session) {
  const { openSheet } = useSheet();
  return [
    {
      icon: 'run-fast',
      title: 'Add a raid',
      onPress: () => openSheet(<RaidSheet session={session} />),
    },
    {
      icon: 'plus-circle-outline',
      title: 'Technical point',
      onPress: () => openSheet(<TechnicalPointSheet session={session} />),
    },
  ];
}
