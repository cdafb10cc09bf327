import decodeQrCode from 'jsqr';

function pickImage() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(URL.createObjectURL(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function decodeQrCodes(uri) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = image;
  const canvasContext = new OffscreenCanvas(width, height).getContext('2d');
  canvasContext.drawImage(image, 0, 0);
  const code = decodeQrCode(canvasContext.getImageData(0, 0, width, height).data, width, height);
  return code ? [code.data] : [];
}

export const imagePicker = { pickImage, decodeQrCodes };
