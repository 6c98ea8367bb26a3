import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import Footprints from "lucide-react-native/icons/footprints";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { openDirections } from "@/lib/geo/directions";
import { useFormatters } from "@/lib/i18n/formatters";
import { FinishPoster } from "@/pages/route/components/walk-view/FinishPoster";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { getArrivalLeg } from "@/pages/route/walk/walk";
import { MuralTile } from "@/shared/cards/mural-tile/MuralTile";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { Header } from "@/shared/ui/header/Header";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";

export type FinishAction = { icon?: LucideIcon; label: string; onPress: () => void };

type WalkFinishProps = { session: WalkSession; action?: FinishAction; onDone: () => void };

export const WalkFinish = ({ session, action, onDone }: WalkFinishProps) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const { walk, visitedStops, skippedStops } = session;
  const { origin } = walk;
  const returnLeg = getArrivalLeg(walk, walk.stops.length);

  return (
    <Screen>
      <Header leading="close" onLeadingPress={onDone}>
        <TextButton label={t("common.undo")} onPress={session.undoLastStep} style={styles.undo} />
      </Header>
      <ScrollBody>
        <FinishPoster session={session} />
        {origin && returnLeg && (
          <ListRow
            icon={Navigation}
            label={t("walk.finish.wayBack", { distance: formatDistance(returnLeg.distance_m) })}
            onPress={() => openDirections(origin)}
          />
        )}
        {skippedStops.length > 0 && (
          <ListRow
            icon={Footprints}
            label={t("walk.finish.resumeSkipped", { count: skippedStops.length })}
            onPress={() => session.targetStops(skippedStops)}
          />
        )}
        {!isSignedIn && visitedStops.length > 0 && (
          <ListRow
            icon={Eye}
            label={t("walk.finish.signIn")}
            onPress={() => requireAccount(() => {})}
          />
        )}
        <Row shouldWrap style={styles.grid}>
          {visitedStops.map((stop) => (
            <MuralTile key={stop.id} isPhotoOnly mural={stop} style={styles.tile} />
          ))}
        </Row>
        {isSignedIn && visitedStops.length > 0 && (
          <Text variant="caption">{t("walk.finish.seenLog")}</Text>
        )}
      </ScrollBody>
      <Footer>
        <Row shouldWrap align="stretch">
          {action && <Button isFlexible {...action} />}
          <Button isFlexible variant="route" label={t("common.done")} onPress={onDone} />
        </Row>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  undo: { marginLeft: "auto" },
  grid: { gap: 0, margin: -2 },
  tile: { width: "33.33%", padding: 2 },
});
