import Share from 'react-native-share';

/** Opens the system share sheet. Both methods also resolve when the user dismisses it. */
export const share = {
  shareText: (message) => Share.open({ message, failOnCancel: false }),
  // The library's FileProvider does not cover the external cache, its default for a data URI.
  shareImage: ({ dataUri, fileName, message }) =>
    Share.open({
      url: dataUri,
      type: 'image/png',
      filename: fileName,
      message,
      useInternalStorage: true,
      failOnCancel: false,
    }),
};
