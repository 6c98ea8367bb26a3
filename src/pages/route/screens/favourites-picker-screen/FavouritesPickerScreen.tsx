import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getSavedMuralsOptions } from "@/lib/api/favourites";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { usePagedQuery } from "@/lib/api/usePagedQuery";
import { PickerFooter } from "@/pages/route/components/picker-footer/PickerFooter";
import { addStop, removeStop } from "@/pages/route/draft/draft-store";
import { MuralRow } from "@/shared/cards/mural-row/MuralRow";
import { StopBadge } from "@/shared/map/stop-badge/StopBadge";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Header } from "@/shared/ui/header/Header";
import { Icon } from "@/shared/ui/icon/Icon";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const FavouritesPickerScreen = ({ stops }: { stops: MuralSummary[] }) => {
  const { t } = useTranslation();
  const query = usePagedQuery(getSavedMuralsOptions());

  const renderMural = (mural: MuralSummary) => {
    const number = stops.findIndex(({ id }) => id === mural.id) + 1;
    const isStop = number > 0;
    return (
      <MuralRow
        mural={mural}
        isSelected={isStop}
        leading={
          <View style={styles.mark}>
            {isStop ? (
              <StopBadge number={number} />
            ) : (
              <Icon icon={CirclePlus} color="textSecondary" />
            )}
          </View>
        }
        onPress={() => (isStop ? removeStop(mural.id) : addStop(mural))}
      />
    );
  };

  return (
    <Screen>
      <Header title={t("route.picker.favouritesTitle")} />
      <OfflineBanner />
      <PagedList
        query={query}
        extraData={stops}
        keyExtractor={({ id }: MuralSummary) => id}
        renderItem={({ item }) => renderMural(item)}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t("profile.favourites.emptyTitle")}
            message={t("route.picker.noFavouritesMessage")}
            action={{
              label: t("route.picker.useMap"),
              onPress: () => router.replace("/route-builder/map"),
            }}
          />
        }
      />
      <PickerFooter stopCount={stops.length} />
    </Screen>
  );
};

const styles = StyleSheet.create({ mark: { width: 30, alignItems: "center" } });
