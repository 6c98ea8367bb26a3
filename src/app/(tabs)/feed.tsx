import { FeedScreen } from "@/pages/feed/screens/feed-screen/FeedScreen";

const FeedRoute = () => <FeedScreen />;

export default FeedRoute;
