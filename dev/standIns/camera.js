import { useState } from 'react';
import { imagePicker } from './imagePicker';

/** An image file stands in for the scene in front of the camera. */
function QrScanner({ onScan, onError }) {
  const [imageUri, setImageUri] = useState(null);

  async function handleClick() {
    const uri = await imagePicker.pickImage();
    if (!uri) return;
    setImageUri(uri);
    const payloads = await imagePicker.decodeQrCodes(uri);
    if (payloads.length > 0) onScan(payloads);
  }

  return (
    <button
      type="button"
      aria-label="Simulated camera"
      style={{
        flex: 1,
        padding: 32,
        border: 0,
        color: 'white',
        font: '15px Outfit-Medium',
        background: imageUri ? `url(${imageUri}) center / cover` : 'dimgray',
      }}
      onClick={() => handleClick().catch(onError)}
    >
      {!imageUri && 'Simulated camera. Click to choose the image that it sees.'}
    </button>
  );
}

export const camera = { QrScanner };
