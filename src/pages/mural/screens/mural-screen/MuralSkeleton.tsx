import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CollapsingHeader } from "@/pages/mural/components/collapsing-header/CollapsingHeader";
import { ParagraphSkeleton } from "@/pages/mural/components/paragraph-skeleton/ParagraphSkeleton";
import { useHeroHeight } from "@/pages/mural/hooks/useHeroHeight";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { controlHeight, screenMargin } from "@/theme/scales";

export const MuralSkeleton = () => {
  const { t } = useTranslation();

  return (
    <Screen isFullBleed>
      <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.content}>
        <Skeleton height={useHeroHeight()} />
        <Column gap="lg" style={styles.summary}>
          <Column gap="sm">
            <Skeleton width="58%" height={28} />
            <Skeleton width="70%" height={14} />
          </Column>
          <Row gap="md">
            <Skeleton width={40} height={40} isRound />
            <Skeleton width="40%" height={14} />
          </Row>
          <Row>
            <Skeleton height={controlHeight.regular} style={styles.action} />
            <Skeleton height={controlHeight.regular} style={styles.action} />
            <Skeleton height={controlHeight.regular} style={styles.action} />
          </Row>
          <ParagraphSkeleton />
        </Column>
      </View>
      <CollapsingHeader />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, overflow: "hidden" },
  summary: { padding: screenMargin },
  action: { flex: 1 },
});
