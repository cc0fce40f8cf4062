import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = 'checking' | 'unasked' | 'denied' | 'failed' | 'granted';

export function useCameraAccess() {
  const [permission, request, refresh] = useCameraPermissions();
  const [failed, setFailed] = useState(false);

  // The user may come back from the system's settings with the camera allowed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
    return () => subscription.remove();
  }, [refresh]);

  function access(): CameraAccess {
    if (!permission) return 'checking';
    if (permission.granted) return failed ? 'failed' : 'granted';
    return `${permission.status}` === 'denied' ? 'denied' : 'unasked';
  }

  return { access: access(), request, fail: () => setFailed(true), retry: () => setFailed(false) };
}
