import { renderQrImage } from '../../server/test/support/qrImage.js';
import { pressButton } from './actions.js';

/** Presses the button `buttonName`, and answers its file chooser with a QR code of `payload`. */
export async function chooseQrImage(page, buttonName, payload) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'qr.png',
    mimeType: 'image/png',
    buffer: await renderQrImage(payload),
  });
}
