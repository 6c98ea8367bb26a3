import { useLocalSearchParams } from "expo-router";
import { CommentsScreen } from "@/pages/mural/screens/comments-screen/CommentsScreen";

const CommentsRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CommentsScreen muralId={id} />;
};

export default CommentsRoute;
