import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { devicePlatform } from '../services/session/devicePlatform';
import { createSessionManager, type SessionState } from '../services/session/sessionManager';

const manager = createSessionManager(devicePlatform);

export const {
  state: sessionStore,
  signedOutApi,
  start: startSession,
  adopt: adoptSession,
  requestCode,
  signInWithCode,
  signOut,
  deleteAccount,
} = manager;

export function useSession(): SessionState;
export function useSession<Part>(select: (session: SessionState) => Part): Part;
export function useSession(select: (session: SessionState) => unknown = (session) => session) {
  return useStore(sessionStore, select);
}

function catchUp(): void {
  const { status, account } = sessionStore.getState();
  if (status === 'failed') return void startSession();
  if (status === 'ready') account?.sync.wake();
  if (status === 'ready' || status === 'signedOut') manager.refreshServerInfo().catch(() => undefined);
}

AppState.addEventListener('change', (appState) => appState === 'active' && catchUp());
addNetworkStateListener(({ isConnected }) =>
  isConnected ? catchUp() : sessionStore.getState().account?.sync.wentOffline(),
);
