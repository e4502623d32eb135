import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { sessionProgramSchema, type ActiveSession } from "../../lib/session/activeSession";
import { sessionStateSchema, type SessionState } from "../../lib/session/sessionState";
import { parseStoredValue } from "../../lib/storedValue";
import { getAccountStorageKey } from "../storageKeys";

const SCHEMA_VERSION = 1;

const version = z.literal(SCHEMA_VERSION);
const storedProgramSchema = z.object({ version, value: sessionProgramSchema });
const storedStateSchema = z.object({ version, value: sessionStateSchema });

export interface SessionStorage {
  /** Resolves with `null` when no session is stored, and rejects when it is unreadable. */
  loadSession(): Promise<ActiveSession | null>;
  saveSession(session: ActiveSession): Promise<void>;
  saveState(state: SessionState): Promise<void>;
  removeSession(): Promise<void>;
}

function serializeValue(value: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, value });
}

/** Keeps the program under its own key, so that each step rewrites only the small state. */
export function createSessionStorage(userId: string): SessionStorage {
  const programKey = getAccountStorageKey(userId, "session:program");
  const stateKey = getAccountStorageKey(userId, "session:state");

  async function loadValue<T>(key: string, schema: z.ZodType<{ value: T }>): Promise<T | null> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return null;
    const stored = parseStoredValue(schema, text, "the stored session");
    if (stored instanceof Error) throw stored;
    return stored.value;
  }

  return {
    async loadSession() {
      const state = await loadValue(stateKey, storedStateSchema);
      const program = await loadValue(programKey, storedProgramSchema);
      return state && program && { state, program };
    },
    saveSession: ({ program, state }) =>
      AsyncStorage.multiSet([
        [programKey, serializeValue(program)],
        [stateKey, serializeValue(state)],
      ]),
    saveState: (state) => AsyncStorage.setItem(stateKey, serializeValue(state)),
    removeSession: () => AsyncStorage.multiRemove([stateKey, programKey]),
  };
}
