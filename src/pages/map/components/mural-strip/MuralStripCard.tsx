import { router } from "expo-router";
import { memo } from "react";
import { joinDetails } from "@/lib/i18n/formatters";
import { StripCard } from "@/pages/map/components/strip/StripCard";
import { useArtistName, useDistanceText } from "@/shared/cards/mural-text";
import type { MuralPin } from "@/shared/map/mural-pins/mural-pin";

export const MuralStripCard = memo(
  ({ pin, isSelected }: { pin: MuralPin; isSelected: boolean }) => (
    <StripCard
      cover={pin}
      title={pin.title}
      detail={joinDetails(useArtistName(pin), useDistanceText(pin))}
      isSelected={isSelected}
      onPress={() => router.push(`/m/${pin.id}`)}
    />
  ),
);
