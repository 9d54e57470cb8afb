import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { EMPTY_DRAFT } from '../libs/draft';

/**
 * The unfinished project, saved on every change. A new top-level field takes its default from
 * `EMPTY_DRAFT`; any other change of shape needs a new `version` and a `migrate` function.
 */
export const useDraftStore = create(
  persist(() => ({ ...EMPTY_DRAFT, ownerId: null }), {
    name: 'draft',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true
  })
);

export function updateDraft(changes) {
  useDraftStore.setState(changes);
}
