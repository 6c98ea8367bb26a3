import { ReviewScreen } from "@/pages/upload/screens/review-screen/ReviewScreen";

export default ReviewScreen;
