import type { z } from 'zod';

/** Plain storage on the device. AsyncStorage is one. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Where the bearer token rests between launches. */
export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Stored JSON that fits a schema. Null when it is missing, damaged or of another shape. */
export async function readStored<T>(storage: KeyValueStorage, key: string, schema: z.ZodType<T>) {
  const text = await storage.getItem(key);
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
