import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useUserId } from "@/lib/auth/session-store";
import type { StoredRecord } from "@/pages/route/storage/stored-record";

/**
 * A record's value: `undefined` while it loads, `null` if there is none. It is read again whenever
 * the screen regains the focus, because another screen may have changed it.
 */
export const useStoredRecord = <Value>(record: StoredRecord<Value>) => {
  const [value, setValue] = useState<Value | null>();
  const isFocused = useIsFocused();
  const userId = useUserId();
  const loadValue = useEffectEvent(() => void record.read().then(setValue));

  // biome-ignore lint/correctness/useExhaustiveDependencies: the name and the user select the record.
  useEffect(() => {
    if (isFocused) loadValue();
  }, [isFocused, record.name, userId]);

  const storeValue = (newValue: Value | null) => {
    setValue(newValue);
    void record.write(newValue);
  };
  return [value, storeValue] as const;
};
