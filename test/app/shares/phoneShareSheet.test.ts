import { NativeModules } from 'react-native';

// The library looks up its native module on import.
const NativeShare = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNShare = NativeShare;
const { sharingServices } = require('../../../src/device/phone/sharing');

const LINK = { title: 'Round 1', url: 'https://review.example.com/s/0f3a' };

test('the share sheet receives the link', async () => {
  NativeShare.open.mockResolvedValue({ success: true, message: 'OK' });
  await sharingServices.shareLink(LINK);
  expect(NativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ subject: LINK.title, urls: [LINK.url] }),
  );
});

test('dismissing the share sheet is not a failure', async () => {
  NativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(sharingServices.shareLink(LINK)).resolves.toBeUndefined();
});
