import Share from 'react-native-share';

export const shareSheet = {
  shareImage: (fileUri) => Share.open({ url: fileUri, type: 'image/jpeg', failOnCancel: false })
};
