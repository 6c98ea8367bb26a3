import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";
import type { ListMuralPinsData } from "@/lib/api/generated/types.gen";
import { useMuralPins } from "@/lib/cache/useMuralPins";
import type { MapRegion } from "@/shared/map/camera";
import { type MuralPin, parseCells, parsePins } from "@/shared/map/mural-pins/mural-pin";
import { getPinViewport } from "@/shared/map/mural-pins/pin-viewport";

type PinFilters = Omit<ListMuralPinsData["query"], "bbox" | "zoom">;

/** Returns a function that keeps the identity of every pin that equals the last one with its id. */
const createPinInterner = () => {
  let pinsById = new Map<string, MuralPin>();
  return (pins: MuralPin[]) => {
    pinsById = new Map(pins.map((pin) => [pin.id, replaceEqualDeep(pinsById.get(pin.id), pin)]));
    return [...pinsById.values()];
  };
};

/** The murals in and around `region`. A pin is the same object in every response that has it. */
export const usePinsInRegion = (region: MapRegion | undefined, filters?: PinFilters) => {
  const { features, ...status } = useMuralPins(
    region ? { ...filters, ...getPinViewport(region) } : null,
  );
  const [internPins] = useState(createPinInterner);

  return { ...status, pins: internPins(parsePins(features)), cells: parseCells(features) };
};
