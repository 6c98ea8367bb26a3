import { useLocalSearchParams } from "expo-router";
import { EditFlow } from "@/pages/upload/screens/edit-flow/EditFlow";

export const unstable_settings = { anchor: "index" };

const EditLayout = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditFlow muralId={id} />;
};

export default EditLayout;
