import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const sharing = {
  /** Also resolves when the user cancels, and before the receiver has read the file. */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  /** Android never reports a cancellation. */
  async shareText(message) {
    const { action } = await Share.share({ message });
    return { isCancelled: action === Share.dismissedAction };
  },
};

export default sharing;
