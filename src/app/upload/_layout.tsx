import { useLocalSearchParams } from "expo-router";
import { UploadFlow } from "@/pages/upload/screens/upload-flow/UploadFlow";

const UploadLayout = () => {
  const { refused_id } = useLocalSearchParams<{ refused_id?: string }>();
  return <UploadFlow refusedMuralId={refused_id} />;
};

export default UploadLayout;
