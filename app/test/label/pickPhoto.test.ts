import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { beforeEach, expect, it, vi } from 'vitest';
import { pickPhoto } from '../../src/services/photos';
import { shrunkSize } from '../../src/services/photos/photoSize';

vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///label.jpg' }] }),
}));
vi.mock('../../src/services/photos/shrinkPhoto', () => ({ shrinkPhoto: async (uri: string) => `shrunk ${uri}` }));

const allowCamera = (granted: boolean) =>
  vi.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as any);

beforeEach(() => void vi.resetAllMocks());

it('says that the camera was refused, and still opens the library', async () => {
  allowCamera(false);
  expect(await pickPhoto('camera', vi.fn())).toEqual({ kind: 'cameraDenied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await pickPhoto('library', vi.fn())).toEqual({ kind: 'picked', uri: 'shrunk file:///label.jpg' });
});

it('tells a closed camera from one that failed', async () => {
  allowCamera(true);
  vi.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto('camera', vi.fn())).toEqual({ kind: 'cancelled' });
  vi.mocked(launchCameraAsync).mockRejectedValueOnce(new Error('No camera'));
  expect(await pickPhoto('camera', vi.fn())).toEqual({ kind: 'cameraFailed' });
});

it('shrinks 48 megapixels to 4, and never enlarges', () => {
  expect(shrunkSize({ width: 8000, height: 6000 })).toEqual({ width: 2310, height: 1733 });
  expect(shrunkSize({ width: 400, height: 61 })).toEqual({ width: 400, height: 61 });
});
