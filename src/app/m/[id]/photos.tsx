import { useLocalSearchParams } from "expo-router";
import { PhotosScreen } from "@/pages/mural/screens/photos-screen/PhotosScreen";

const PhotosRoute = () => {
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  return <PhotosScreen muralId={id} initialIndex={Math.trunc(Number(index)) || 0} />;
};

export default PhotosRoute;
