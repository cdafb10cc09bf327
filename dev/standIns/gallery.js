export const gallery = {
  /** Downloads the image, and records it on the simulated phone. */
  async saveImage(dataUri) {
    window.simulatedDevice.savedImages.push(dataUri);
    const link = document.createElement('a');
    Object.assign(link, { href: dataUri, download: 'toli-match-card.png' }).click();
  },
};
