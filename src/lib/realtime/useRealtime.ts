import { useEffect, useEffectEvent } from "react";
import { watchMural } from "@/lib/realtime/realtime-client";
import { type RealtimeEvent, subscribeToEvents } from "@/lib/realtime/realtime-events";

export const useRealtimeEvent = (type: RealtimeEvent["type"], listener: () => void): void => {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvents((event) => event.type === type && handleEvent()), [type]);
};

/** Reloads a mural's comments whenever they change on the server. */
export const useLiveComments = (muralId: string): void => {
  useEffect(() => watchMural(muralId), [muralId]);
};
