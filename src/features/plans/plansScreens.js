import { PlansScreen } from './screens/PlansScreen';

export const PLAN_SCREENS = [
  { name: 'Plans', component: PlansScreen, path: 'plans', isModal: true },
];
