import { openSettings } from 'expo-linking';

export const openCameraSettings = (): Promise<void> => openSettings();

/** A phone has its own barcode decoder. */
export const prepareDecoder = (): void => {};
