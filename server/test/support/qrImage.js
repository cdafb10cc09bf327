import qrCode from 'qrcode';

/** Resolves to a PNG buffer. It is here because `qrcode` is a dependency of the server only. */
export function renderQrImage(payload) {
  return qrCode.toBuffer(payload, { width: 400 });
}
