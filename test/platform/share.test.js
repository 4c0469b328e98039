import {loadPlatform} from './support/load_platform';

const FILE = {uri: 'file:///cache/Journal.pdf', mimeType: 'application/pdf'};

function loadShare(success) {
  const open = jest.fn(async () => ({success}));
  loadPlatform('ios', {RNShare: {open, getConstants: () => ({})}});
  return {open, ...require('../../src/platform/share')};
}

test('hands the file and its type to the share sheet', async () => {
  const {open, share} = loadShare(true);

  await share.shareFile(FILE);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({urls: [FILE.uri], type: FILE.mimeType}),
  );
});

test.each([
  {success: true, isCancelled: false},
  {success: false, isCancelled: true},
])('maps success $success to $isCancelled', async ({success, isCancelled}) => {
  expect(await loadShare(success).share.shareFile(FILE)).toEqual({isCancelled});
});
