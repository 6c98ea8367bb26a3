import { useWindowDimensions } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import type { Photo as MuralPhoto } from "@/lib/api/generated/types.gen";
import { Photo } from "@/shared/ui/photo/Photo";

type FittedPhotoProps = { photo: MuralPhoto; label: string; isOpen: boolean };

/** The whole photo within the window. On cellular, only the open one loads at full size. */
export const FittedPhoto = ({ photo, label, isOpen }: FittedPhotoProps) => {
  const { width, height } = useWindowDimensions();
  // The server knows no dimensions until it has processed the photo.
  const aspectRatio = photo.width > 0 && photo.height > 0 ? photo.width / photo.height : 1;

  return (
    <Photo
      photo={photo}
      size={isOpen ? "full" : "large"}
      contentFit="contain"
      isZoomable
      accessibilityLabel={isOpen ? label : undefined}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
};
