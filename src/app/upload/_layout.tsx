import { UploadFlow } from "@/pages/upload/screens/upload-flow/UploadFlow";

const UploadLayout = () => <UploadFlow />;

export default UploadLayout;
