import { createSimulatedServices } from '../../test/simulatedDevice';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { gallery } from './gallery';
import { imagePicker } from './imagePicker';
import { viewCapture } from './viewCapture';

const { device, ...simulatedServices } = createSimulatedServices(window.simulatedDevice);

// Read or change the simulated phone from the browser's console or from an end-to-end test.
window.simulatedDevice = device;

export const browserServices = {
  ...simulatedServices,
  camera,
  datePicker,
  gallery,
  imagePicker,
  viewCapture,
};
