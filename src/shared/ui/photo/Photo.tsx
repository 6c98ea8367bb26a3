import { Image, type ImageProps } from "expo-image";
import { getIsPhotoCached } from "@/lib/cache/photo-cache";
import { usePhotoUri } from "@/lib/cache/usePhotoUri";
import { useConnectionStore } from "@/lib/network/connection-store";

const FADE_DURATION_MS = 200;

/** An API photo, or any image by `url` alone: an avatar or a local file. */
export type PhotoSource = { url: string; thumbnail_url?: string; blurhash?: string };

type PhotoProps = Pick<ImageProps, "style" | "contentFit" | "accessibilityLabel" | "testID"> & {
  photo: PhotoSource | null | undefined;
  /**
   * - `thumbnail`: 400 px.
   * - `large`: full size, except on a cellular connection.
   * - `full`: full size on any connection, for a photo that the user has opened.
   */
  size?: "thumbnail" | "large" | "full";
  /** Decodes every pixel instead of only those that the view needs. */
  isZoomable?: boolean;
};

/** Shows the blurhash, then the thumbnail, then the full-size photo, as each becomes available. */
export const Photo = ({
  photo,
  size = "thumbnail",
  contentFit = "cover",
  isZoomable,
  ...props
}: PhotoProps) => {
  const isCellular = useConnectionStore((state) => state.isCellular);
  const fullSizeUrl = photo?.thumbnail_url && size !== "thumbnail" ? photo.url : null;
  const canLoadFullSize =
    fullSizeUrl !== null && (size === "full" || !isCellular || getIsPhotoCached(fullSizeUrl));

  const thumbnailUri = usePhotoUri(photo?.thumbnail_url ?? photo?.url);
  const fullSizeUri = usePhotoUri(canLoadFullSize ? fullSizeUrl : null, "full");
  const uri = fullSizeUri ?? thumbnailUri;

  return (
    <Image
      {...props}
      accessible={Boolean(props.accessibilityLabel)}
      accessibilityLabel={props.accessibilityLabel ?? ""}
      source={uri ? { uri } : null}
      placeholder={photo?.blurhash ? { blurhash: photo.blurhash } : null}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      allowDownscaling={!isZoomable}
      recyclingKey={photo?.url}
      // The file is already on disk, in the cache that the app can measure and trim.
      cachePolicy="memory"
      // A second fade that starts during the thumbnail's can leave neither image visible.
      transition={fullSizeUri ? 0 : FADE_DURATION_MS}
    />
  );
};
