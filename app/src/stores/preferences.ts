import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@scanner/core/model';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  theme: 'system' | 'dark' | 'light';
  language: 'system' | Language;
  disclaimerAcceptedAt?: string;
}

/** Choices that belong to this device and reveal nothing, so they are stored in the clear. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const usePreferencesLoaded = (): boolean =>
  useSyncExternalStore(usePreferences.persist.onFinishHydration, usePreferences.persist.hasHydrated);
