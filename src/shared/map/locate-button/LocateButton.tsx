import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import type { Coordinates } from "@/lib/geo/coordinates";
import { locateUser } from "@/shared/map/locate-button/locate-user";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

type LocateButtonProps = {
  onLocate: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
};

export const LocateButton = ({ onLocate, style }: LocateButtonProps) => {
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);

  const handlePress = async () => {
    setIsLocating(true);
    const position = await locateUser();
    setIsLocating(false);
    if (position) onLocate(position);
  };

  return (
    <IconButton
      icon={LocateFixed}
      color={isLocating ? "userPosition" : undefined}
      label={t("map.locate")}
      aria-busy={isLocating}
      onPress={isLocating ? undefined : handlePress}
      style={style}
    />
  );
};
