import { render, screen } from '@testing-library/react-native';
import { NativeSheet } from './NativeSheet';

const mockSheet = { present: jest.fn(async () => {}), dismiss: jest.fn(async () => {}) };

jest.mock('@lodev09/react-native-true-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    TrueSheet: function TrueSheet({ ref, ...props }) {
      useImperativeHandle(ref, () => mockSheet);
      return <View testID="sheet" {...props} />;
    },
  };
});

const onClose = jest.fn();
const createSheet = (isOpen) => <NativeSheet isOpen={isOpen} onClose={onClose} />;
const emitDismissEvent = () => screen.getByTestId('sheet').props.onDidDismiss();
const flushPromises = () => new Promise(setImmediate);

beforeEach(() => jest.clearAllMocks());

it('presents the sheet when it opens', () => {
  render(createSheet(false));

  screen.rerender(createSheet(true));

  expect(mockSheet.present).toHaveBeenCalledTimes(1);
});

it('reports a dismissal by the user', () => {
  render(createSheet(true));

  emitDismissEvent();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not dismiss a sheet that the user has dismissed', () => {
  render(createSheet(true));
  emitDismissEvent();

  screen.rerender(createSheet(false));

  expect(mockSheet.dismiss).not.toHaveBeenCalled();
});

it('does not report a dismissal that the caller asked for', () => {
  render(createSheet(true));
  screen.rerender(createSheet(false));

  emitDismissEvent();

  expect(onClose).not.toHaveBeenCalled();
});

it('dismisses a sheet that unmounts while it is open', () => {
  render(createSheet(true));

  screen.unmount();

  expect(mockSheet.dismiss).toHaveBeenCalledTimes(1);
});

it('does not dismiss a sheet that unmounts while it is closed', () => {
  render(createSheet(false));

  screen.unmount();

  expect(mockSheet.dismiss).not.toHaveBeenCalled();
});

describe('when the native call rejects', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('reports a failed presentation as a dismissal', async () => {
    mockSheet.present.mockRejectedValueOnce(new Error('No presenting view controller found'));

    render(createSheet(true));
    await flushPromises();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not report a failed presentation after the caller has closed the sheet', async () => {
    mockSheet.present.mockRejectedValueOnce(new Error('No sheet found with tag 2'));
    render(createSheet(true));

    screen.rerender(createSheet(false));
    await flushPromises();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('presents again after a failed dismissal', async () => {
    mockSheet.dismiss.mockRejectedValueOnce(new Error('No sheet found with tag 2'));
    render(createSheet(true));
    screen.rerender(createSheet(false));
    await flushPromises();

    screen.rerender(createSheet(true));

    expect(mockSheet.present).toHaveBeenCalledTimes(2);
  });
});

it('consumes Android’s back press while it is not dismissible', () => {
  render(<NativeSheet isOpen isDismissible={false} onClose={onClose} />);

  const { dismissible, onBackPress } = screen.getByTestId('sheet').props;

  expect({ dismissible, isConsumed: onBackPress() }).toEqual({
    dismissible: false,
    isConsumed: true,
  });
});
