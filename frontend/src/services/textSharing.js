import { Share } from 'react-native';

export const textSharing = {
  shareText: (text) => Share.share({ message: text }),
};
