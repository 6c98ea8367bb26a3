import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { getProfileOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useRealtimeEvent } from "@/lib/realtime/useRealtime";

/** The Profile tab stays mounted, so its counts reload on focus and on a notification. */
export const useProfile = (handle: string) => {
  const query = useQuery(getProfileOptions({ path: { handle } }));
  const { refetch } = query;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useRealtimeEvent("notification", () => query.data?.is_own && refetch());
  return query;
};
