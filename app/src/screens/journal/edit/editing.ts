import type { Purchase } from '@scanner/core/model';
import { create } from 'zustand';

/** The entries that the edit sheet is open on. A toast can open it from any screen, so no screen holds this. */
export const useEditing = create<{ purchases?: readonly Purchase[] }>(() => ({}));

export const editPurchases = (purchases: readonly Purchase[]): void => useEditing.setState({ purchases });

export const stopEditing = (): void => useEditing.setState({ purchases: undefined });
