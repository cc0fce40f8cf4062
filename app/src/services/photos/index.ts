import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shrinkPhoto } from './shrinkPhoto';

export type PhotoSource = 'camera' | 'library';

export type PickOutcome =
  { kind: 'picked'; uri: string } | { kind: 'cancelled' } | { kind: 'cameraDenied' | 'cameraFailed' | 'notAnImage' };

/** `onChosen` is called when the picker has closed and the photo is being prepared. */
export async function pickPhoto(source: PhotoSource, onChosen: () => void): Promise<PickOutcome> {
  try {
    // The library's picker runs outside the app, so it needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { kind: 'cameraDenied' };
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: ['images'] })).assets?.[0];
    if (!asset) return { kind: 'cancelled' };
    onChosen();
    return await shrinkPhoto(asset.uri).then(
      (uri) => ({ kind: 'picked', uri }),
      () => ({ kind: 'notAnImage' }),
    );
  } catch {
    return { kind: source === 'camera' ? 'cameraFailed' : 'notAnImage' };
  }
}
