import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Coordinates } from "@/lib/geo/coordinates";
import { getDistanceOrigin } from "@/lib/geo/distance-origin";
import { requestUserPosition } from "@/lib/geo/user-location";
import {
  findPhotoPosition,
  type LocationSource,
  type MuralFormValues,
} from "@/pages/upload/form/mural-form";
import { useMuralForm, useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { ZOOM } from "@/shared/map/camera";
import { locateUser } from "@/shared/map/locate-button/locate-user";
import type { MapHandle } from "@/shared/map/map-view/MapView";

/** The mural's position, the actions that set it from each source, and the map that shows it. */
export const useLocationField = () => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MuralFormValues, "location">({
    name: "location",
    rules: { required: t("upload.location.required") },
  });
  const { value: location, onChange } = field;
  const { setValue } = useMuralForm();
  const photoPosition = findPhotoPosition(useMuralValue("photos"));
  const previousPosition = useMuralValue("previousPosition");
  const mapRef = useRef<MapHandle>(null);
  const latestChoiceIdRef = useRef(0);
  const [isLocating, setIsLocating] = useState(false);
  const [initialCamera] = useState(() => {
    const position = location ?? photoPosition ?? previousPosition;
    return {
      center: position ?? getDistanceOrigin(),
      zoom: position ? ZOOM.building : ZOOM.neighbourhood,
    };
  });

  const setPinPosition = ({ lat, lng }: Coordinates, source: LocationSource = "manual") => {
    latestChoiceIdRef.current += 1;
    setIsLocating(false);
    onChange({ lat, lng, source });
  };

  const moveToPosition = (position: Coordinates, source: LocationSource, zoom = ZOOM.building) => {
    setPinPosition(position, source);
    mapRef.current?.moveCamera({ center: position, zoom });
  };

  const moveToDevice = async (fetchPosition = locateUser) => {
    latestChoiceIdRef.current += 1;
    const choiceId = latestChoiceIdRef.current;
    setIsLocating(true);
    const position = await fetchPosition();
    // A fix can take seconds, and must not undo a choice made meanwhile.
    if (choiceId !== latestChoiceIdRef.current) return;
    setIsLocating(false);
    if (position) moveToPosition(position, "device");
  };

  // A position that came from a photo follows the photos, which may have changed since.
  const chooseInitialLocation = useEffectEvent(() => {
    if (location && location.source !== "photo") return;
    if (photoPosition) return moveToPosition(photoPosition, "photo");
    setValue("location", null);
    void moveToDevice(requestUserPosition);
  });

  useEffect(() => {
    chooseInitialLocation();
    return () => {
      latestChoiceIdRef.current += 1;
    };
  }, []);

  return {
    location,
    photoPosition,
    previousPosition,
    error: fieldState.error?.message,
    isLocating,
    mapRef,
    initialCamera,
    setPinPosition,
    moveToPosition,
    moveToDevice,
  };
};
