import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { getProfileOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useMe } from "@/lib/auth/useMe";
import { useRealtimeEvent } from "@/lib/realtime/useRealtime";

/** Returns `handle`, or the user's new handle if `handle` was theirs until they changed it. */
const useCurrentHandle = (handle: string): string => {
  const ownHandle = useMe().data?.handle;
  const [matchedHandle, setMatchedHandle] = useState<string>();
  if (handle === ownHandle && handle !== matchedHandle) setMatchedHandle(handle);
  return handle === matchedHandle && ownHandle ? ownHandle : handle;
};

/** The Profile tab stays mounted, so its counts reload on focus and on a notification. */
export const useProfile = (handle: string) => {
  const query = useQuery(getProfileOptions({ path: { handle: useCurrentHandle(handle) } }));
  const { refetch } = query;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useRealtimeEvent("notification", () => query.data?.is_own && refetch());
  return query;
};
