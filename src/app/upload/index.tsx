import { PhotosScreen } from "@/pages/upload/screens/photos-screen/PhotosScreen";

export default PhotosScreen;
