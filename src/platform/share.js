import Share from 'react-native-share';

export const share = {
  /**
   * Android resolves when a target is chosen, before the target has read the
   * file, so the file must outlive a call that was not cancelled.
   */
  async shareFile({uri, mimeType}) {
    const {success} = await Share.open({
      url: uri,
      type: mimeType,
      failOnCancel: false,
    });
    return {isCancelled: !success};
  },
};
