import { useState } from 'react';
import { Platform } from 'react-native';
import { MenuSheet, useSheet, useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { buildDuesLink, formatDuesAmount } from './dueText';

// iOS gives `upi://` to an arbitrary app, which can be WhatsApp, so each app's own scheme is used.
const IOS_UPI_APPS = [
  { name: 'Google Pay', baseUrl: 'gpay://upi/pay' },
  { name: 'PhonePe', baseUrl: 'phonepe://pay' },
  { name: 'Paytm', baseUrl: 'paytmmp://pay' },
  { name: 'BHIM', baseUrl: 'bhim://pay' },
];
const DEFAULT_APP = { name: 'Another UPI app' };

/** Android shows its own chooser, so the list is empty there. */
async function listSelectableApps(linking) {
  if (Platform.OS !== 'ios') return [];
  const installedFlags = await Promise.all(
    IOS_UPI_APPS.map((app) => linking.canOpenUrl(app.baseUrl).catch(() => false)),
  );
  return IOS_UPI_APPS.filter((app, index) => installedFlags[index]);
}

/** Returns `openUpiApp`, which opens a UPI app prefilled with `dues`, and whether it `hasOpened`. */
export function useUpiApp(dues) {
  const { clipboard, linking } = useServices();
  const { pushSheet } = useSheet();
  const showToast = useToast();
  const [hasOpened, setHasOpened] = useState(false);

  // canOpenUrl can be false for an installed app, so only a failed openUrl means that none exists.
  async function launchApp({ baseUrl }) {
    try {
      await linking.openUrl(buildDuesLink(dues, baseUrl));
      setHasOpened(true);
    } catch {
      clipboard.setText(dues[0].collectorUpiId);
      showToast({ message: 'No UPI app found. UPI ID copied.', icon: 'content-copy' });
    }
  }

  async function openUpiApp() {
    const apps = await listSelectableApps(linking);
    if (apps.length === 0) {
      await launchApp(DEFAULT_APP);
      return;
    }
    const items = [...apps, DEFAULT_APP].map((app) => ({
      title: app.name,
      hasChevron: true,
      onPress: () => launchApp(app),
    }));
    pushSheet(<MenuSheet title={`Pay ${formatDuesAmount(dues)} with`} items={items} />);
  }

  return { openUpiApp, hasOpened };
}
