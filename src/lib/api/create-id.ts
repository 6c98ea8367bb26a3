import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** A client uuid. Hermes has no global `crypto`, so the random bytes come from expo-crypto. */
export const createId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
