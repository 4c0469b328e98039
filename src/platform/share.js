import {Platform} from 'react-native';
import Share from 'react-native-share';

export const share = {
  /**
   * The file must outlive a call that was not cancelled, since its target may
   * read it later. On Android, `success` is also false for a target that took
   * the file but set no activity result, so no call counts as cancelled there.
   */
  async shareFile({uri, mimeType}) {
    const {success} = await Share.open({
      url: uri,
      type: mimeType,
      failOnCancel: false,
    });
    return {isCancelled: Platform.OS === 'ios' && !success};
  },
};
