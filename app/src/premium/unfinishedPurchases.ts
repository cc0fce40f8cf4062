import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The accounts whose last purchase was begun but not confirmed. Receipts stay with the store, so this is no secret. */
export const useUnfinishedPurchases = create<{ userIds: string[] }>()(
  persist(() => ({ userIds: [] as string[] }), {
    name: 'unfinishedPurchases',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const markUnfinished = (userId: string, unfinished: boolean): unknown =>
  useUnfinishedPurchases.setState(({ userIds }) => ({
    userIds: [...userIds.filter((id) => id !== userId), ...(unfinished ? [userId] : [])],
  }));
