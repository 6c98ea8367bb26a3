import { ReviewScreen } from "@/pages/upload/screens/review-screen/ReviewScreen";

const ReviewRoute = () => <ReviewScreen />;

export default ReviewRoute;
