import {loadPlatform} from './support/load_platform';

const FILE = {uri: 'file:///cache/Journal.pdf', mimeType: 'application/pdf'};

function loadShare(os, success) {
  const open = jest.fn(async () => ({success}));
  loadPlatform(os, {
    RNShare: {open, isBase64File: async () => false, getConstants: () => ({})},
  });
  return {open, ...require('../../src/platform/share')};
}

test('hands the file and its type to the share sheet', async () => {
  const {open, share} = loadShare('ios', true);

  await share.shareFile(FILE);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({urls: [FILE.uri], type: FILE.mimeType}),
  );
});

test.each([
  {os: 'ios', success: true, isCancelled: false},
  {os: 'ios', success: false, isCancelled: true},
  {os: 'android', success: true, isCancelled: false},
  {os: 'android', success: false, isCancelled: false},
])(
  '$os maps success $success to isCancelled $isCancelled',
  async ({os, success, isCancelled}) => {
    const {share} = loadShare(os, success);

    expect(await share.shareFile(FILE)).toEqual({isCancelled});
  },
);
