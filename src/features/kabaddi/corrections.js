import { RaidSheet } from './components/RaidSheet';
import { TechnicalPointSheet } from './components/TechnicalPointSheet';

export const SHEETS_BY_TYPE = { raid: RaidSheet, technical_point: TechnicalPointSheet };

/** Returns the menu items that add a raid and a technical point. */
export function listCorrectionItems(session) {
  return [
    {
      icon: 'run-fast',
      title: 'Add a raid',
      onPress: () => session.openSheet(RaidSheet),
    },
    {
      icon: 'plus-circle-outline',
      title: 'Technical point',
      onPress: () => session.openSheet(TechnicalPointSheet),
    },
  ];
}
