import { FeedScreen } from "@/pages/feed/screens/feed-screen/FeedScreen";

export default FeedScreen;
