import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { reverseGeocodeOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { LocationLine } from "@/pages/upload/components/location-line/LocationLine";

type AddressLineProps = { position: Coordinates; trailing?: ReactNode };

/** The address that the server will give to a mural at `position`. */
export const AddressLine = ({ position: { lat, lng }, trailing }: AddressLineProps) => {
  const { t } = useTranslation();
  const { data, isError } = useQuery(reverseGeocodeOptions({ query: { lat, lng } }));
  const area = [data?.neighbourhood, data?.city].filter(Boolean).join(", ");
  const waitingText = t(
    isError ? "upload.location.addressLater" : "upload.location.findingAddress",
  );

  return (
    <LocationLine
      title={data ? data.address || t("upload.location.noAddress") : waitingText}
      detail={area || `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
      trailing={trailing}
    />
  );
};
