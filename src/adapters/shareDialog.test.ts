import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareDialog } from './shareDialog';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

/** What the library does when the user dismisses the dialog. */
async function dismissDialog({ failOnCancel = true }) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return { dismissedAction: true, success: false };
}

it.each(['shareText', 'sharePngImage'])(
  '%s resolves when the dialog is dismissed',
  async (method) => {
    Share.open.mockImplementation(dismissDialog);

    await expect(shareDialog[method]('content')).resolves.toBeUndefined();
  },
);

it('rejects when the dialog cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareDialog.shareText('content')).rejects.toThrow('not_available');
});

it.each([
  ['android', 'rahle'],
  ['ios', 'rahle.png'],
])('on %s names the image %s, so that it has one extension', async (platform, expectedName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Share.open.mockResolvedValue({ success: true });

  await shareDialog.sharePngImage('data:image/png;base64,AAAA');

  expect(Share.open.mock.lastCall[0].filename).toBe(expectedName);
});
