import type { z } from 'zod';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';
import { getAdapters } from './adapters';

/** For what is stored only as a convenience: the app runs on from memory when storage fails. */
export const warnOfStorage = (error: unknown) => console.warn('Device storage failed', error);

const storage: StateStorage = {
  getItem: async (key) => getAdapters().storage.getItem(key),
  setItem: async (key, value) => {
    try {
      await getAdapters().storage.setItem(key, value);
    } catch (error) {
      warnOfStorage(error);
    }
  },
  removeItem: async (key) => getAdapters().storage.removeItem(key),
};

/** Options for zustand's `persist`: keeps what the schema names, and ignores a misfit on reading. */
export const onDevice = <State>(
  name: string,
  schema: z.ZodType<Partial<NoInfer<State>>>,
): PersistOptions<State, unknown> => ({
  name,
  storage: createJSONStorage(() => storage),
  skipHydration: true,
  partialize: (state) => schema.parse(state),
  merge: (stored, state) => ({ ...state, ...schema.safeParse(stored).data }),
});
