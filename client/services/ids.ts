import { randomUUID } from "expo-crypto";

/**
 * Returns a version 7 UUID: 48 bits of epoch milliseconds, then random bits. The server's indexes
 * take such ids at their end, which writes far less to disk than a random position does.
 */
export function generateTimeOrderedId(): string {
  const time = Date.now().toString(16).padStart(12, "0");
  // After its version digit, a version 4 UUID has the same layout: the variant and random bits.
  const afterVersion = randomUUID().slice("xxxxxxxx-xxxx-4".length);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${afterVersion}`;
}
