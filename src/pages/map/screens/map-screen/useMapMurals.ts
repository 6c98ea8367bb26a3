import { useState } from "react";
import { isInBounds } from "@/lib/geo/coordinates";
import { usePinParameters } from "@/shared/filters/usePinParameters";
import { type MapRegion, ZOOM } from "@/shared/map/camera";
import { listPinsAt, type MuralPin, sortByDistance } from "@/shared/map/mural-pins/mural-pin";
import { usePinsInRegion } from "@/shared/map/mural-pins/usePinsInRegion";

const MAXIMUM_STRIP_CARDS = 30;

export type MapMurals = ReturnType<typeof useMapMurals>;

/** The murals in view, the one that the strip and the pins highlight, and those of the open card. */
export const useMapMurals = (region: MapRegion | undefined) => {
  const query = usePinsInRegion(region, usePinParameters());
  const [selection, setSelection] = useState<{ id: string; isOpen: boolean }>();
  const { pins, cells } = query;

  const visiblePins = region
    ? sortByDistance(
        pins.filter((pin) => isInBounds(pin, region.bounds)),
        region.center,
      )
    : [];
  const stripPins = visiblePins.filter(
    ({ id }, index) => index < MAXIMUM_STRIP_CARDS || id === selection?.id,
  );
  const openPin = selection?.isOpen ? pins.find(({ id }) => id === selection.id) : undefined;
  // From afar, a pin that the user has not chosen would only cover a cluster's count.
  const defaultPin = region && region.zoom > ZOOM.city ? stripPins[0] : undefined;
  const selectedPin = openPin ?? stripPins.find(({ id }) => id === selection?.id) ?? defaultPin;

  return {
    ...query,
    stripPins,
    clusteredCount: cells
      .filter((cell) => region && isInBounds(cell, region.bounds))
      .reduce((sum, cell) => sum + cell.muralCount, 0),
    selectedId: selectedPin?.id,
    cardPins: openPin ? listPinsAt(pins, openPin) : [],
    selectPin: (id: string) => setSelection({ id, isOpen: false }),
    openCard: ({ id }: MuralPin) => setSelection({ id, isOpen: true }),
    closeCard: () => setSelection((current) => current && { ...current, isOpen: false }),
  };
};
