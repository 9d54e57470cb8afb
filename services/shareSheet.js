import Share from 'react-native-share';

export const shareSheet = {
  async shareImage(fileUri) {
    // react-native-view-shot returns a path without a scheme on iOS.
    const url = fileUri.startsWith('/') ? `file://${fileUri}` : fileUri;
    await Share.open({ url, type: 'image/jpeg', failOnCancel: false });
  }
};
