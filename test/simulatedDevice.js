/** Returns device services that read and record their state in the returned `device`. */
export function createSimulatedServices(deviceOverrides) {
  const device = {
    hasUpiApp: true,
    permissions: { camera: true, gallery: true },
    pushToken: null,
    colorScheme: 'unspecified',
    clipboardText: '',
    isKeptAwake: false,
    hapticTypes: [],
    openedUrls: [],
    savedImages: [],
    sharedItems: [],
    ...deviceOverrides,
  };
  const canOpenUrl = async (url) => device.hasUpiApp || url.startsWith('http');
  const isGranted = async (name) => device.permissions[name];

  return {
    device,
    appearance: { setColorScheme: (colorScheme) => Object.assign(device, { colorScheme }) },
    clipboard: {
      getText: async () => device.clipboardText,
      setText: (clipboardText) => Object.assign(device, { clipboardText }),
    },
    haptics: { triggerFeedback: (type) => device.hapticTypes.push(type) },
    keepAwake: {
      activateKeepAwake: () => Object.assign(device, { isKeptAwake: true }),
      deactivateKeepAwake: () => Object.assign(device, { isKeptAwake: false }),
    },
    linking: {
      canOpenUrl,
      async openUrl(url) {
        if (!(await canOpenUrl(url))) throw new Error(`no installed app handles url ${url}`);
        device.openedUrls.push(url);
      },
      openSettings: async () => device.openedUrls.push('app-settings:'),
    },
    permissions: { checkPermission: isGranted, requestPermission: isGranted },
    pushToken: { getToken: async () => device.pushToken },
    share: {
      shareText: async (message) => device.sharedItems.push({ message }),
      shareImage: async (image) => device.sharedItems.push(image),
    },
  };
}
