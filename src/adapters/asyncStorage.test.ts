// The library's own JavaScript runs here; only its native module is replaced.
import { TurboModuleRegistry } from 'react-native';

const nativeStorage = { getKeys: jest.fn(), getValues: jest.fn(), setValues: jest.fn() };
const getModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name === 'RNAsyncStorage' ? nativeStorage : getModule(name)));

const storage = jest.requireActual('./asyncStorage').createKeyValueStorage();

it('lists no keys on a new installation', async () => {
  nativeStorage.getKeys.mockResolvedValue([]);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('reads a missing key as null', async () => {
  nativeStorage.getValues.mockResolvedValue([{ key: 'city', value: null }]);

  expect(await storage.getMany(['city'])).toEqual({ city: null });
});

it('writes to the database that earlier releases used', async () => {
  nativeStorage.setValues.mockResolvedValue([]);

  await storage.setItem('city', '{}');

  expect(nativeStorage.setValues).toHaveBeenCalledWith('rahle', [{ key: 'city', value: '{}' }]);
});

it('rejects when the database refuses a write', async () => {
  nativeStorage.setValues.mockRejectedValue(new Error('database or disk is full'));

  await expect(storage.setItem('city', '{}')).rejects.toThrow('disk is full');
});
