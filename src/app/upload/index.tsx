import { PhotosScreen } from "@/pages/upload/screens/photos-screen/PhotosScreen";

const PhotosRoute = () => <PhotosScreen />;

export default PhotosRoute;
