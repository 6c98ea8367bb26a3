import { PhotoViewer } from "@/pages/mural/components/photo-viewer/PhotoViewer";
import { useMural } from "@/pages/mural/hooks/useMural";
import { Header } from "@/shared/ui/header/Header";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

type PhotosScreenProps = { muralId: string; initialIndex: number };

export const PhotosScreen = ({ muralId, initialIndex }: PhotosScreenProps) => {
  const { state, query } = useMural(muralId);
  if (state) return <PhotoViewer mural={state.mural} initialIndex={initialIndex} />;

  return (
    <Screen>
      <Header leading="close" />
      <QueryPlaceholder query={query} skeleton={<Skeleton aspectRatio={1} />} />
    </Screen>
  );
};
