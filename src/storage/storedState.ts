import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy } from "valtio";
import type { ZodType } from "zod";

export type StoredState<State> = {
  state: State;
  /** Replaces `state` with the stored value. A missing or corrupt entry gives the defaults. */
  load: () => Promise<void>;
  /** Applies `changes` at once and resolves when they are stored. */
  update: (changes: Partial<State>) => Promise<void>;
};

/** A Valtio proxy stored under `storageKey`. `schema` must produce the defaults from `{}`. */
export function createStoredState<State extends object>(
  storageKey: string,
  schema: ZodType<State>,
): StoredState<State> {
  const state = proxy(schema.parse({}));

  async function readStoredValue(): Promise<State> {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(storageKey)) ?? "{}"));
  }

  return {
    state,
    async load() {
      Object.assign(state, await readStoredValue().catch(() => schema.parse({})));
    },
    update(changes) {
      Object.assign(state, changes);
      return AsyncStorage.setItem(storageKey, JSON.stringify(state));
    },
  };
}
