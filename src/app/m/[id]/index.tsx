import { useLocalSearchParams } from "expo-router";
import { MuralScreen } from "@/pages/mural/screens/mural-screen/MuralScreen";

const MuralRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MuralScreen muralId={id} />;
};

export default MuralRoute;
