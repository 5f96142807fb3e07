import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onChangedElsewhere } from './otherTabs';

/** A zustand store of small values that outlive the app. `onRead` is called after each read, also one that fails. */
export function createStoredState(name, initial, onRead) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(persist(() => initial, { name, storage, onRehydrateStorage: () => onRead }));
  // Each change writes the whole state, and would undo what another tab has saved since.
  onChangedElsewhere(name, store.persist.rehydrate);
  return store;
}
