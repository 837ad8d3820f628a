import NativeShare from 'react-native-share/src/codegenSpec/NativeRNShare';
import { sharingServices } from '../../../src/device/phone/sharing';

jest.mock('react-native-share/src/codegenSpec/NativeRNShare', () => ({
  __esModule: true,
  default: { getConstants: () => ({}), open: jest.fn() },
}));

const LINK = { title: 'Round 1', url: 'https://review.example.com/s/0f3a' };

test('the share sheet receives the link', async () => {
  NativeShare.open.mockResolvedValue({ success: true, message: 'OK' });
  await sharingServices.shareLink(LINK);
  expect(NativeShare.open).toHaveBeenCalledWith(expect.objectContaining(LINK));
});

test('dismissing the share sheet is not a failure', async () => {
  NativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(sharingServices.shareLink(LINK)).resolves.toBeUndefined();
});
