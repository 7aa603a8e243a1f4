// The library's own JavaScript runs here; only its native module is replaced.
import { TurboModuleRegistry } from 'react-native';

const nativeHaptics = { trigger: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeHaptics);

const { haptics } = jest.requireActual('./haptics');

it('plays a light impact that follows the system settings', () => {
  haptics.playConfirmation();

  expect(nativeHaptics.trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

it('does not throw when the device fails to vibrate', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  nativeHaptics.trigger.mockImplementation(() => {
    throw new Error('the haptic engine is unavailable');
  });

  expect(haptics.playConfirmation).not.toThrow();
});
