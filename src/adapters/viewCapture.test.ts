import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {};

it('captures a view as a PNG data URI', async () => {
  captureRef.mockResolvedValue('data:image/png;base64,AAAA');

  const uri = await createViewCapture().capturePng(view);

  expect(uri).toBe('data:image/png;base64,AAAA');
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'data-uri' });
});

it('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(createViewCapture().capturePng(view)).rejects.toThrow('Failed to capture');
});
