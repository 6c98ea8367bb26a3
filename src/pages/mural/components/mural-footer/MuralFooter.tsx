import { router } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { openDirections } from "@/lib/geo/directions";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { Row } from "@/shared/ui/row/Row";
import { spacing } from "@/theme/scales";

export const MuralFooter = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const canAddToRoute = !mural.is_gone && mural.status === "active";
  const addToRoute = () =>
    requireAccount(() => router.push(`/add-to-route?mural_id=${mural.id}`), "post");

  // A footer rises with the keyboard, and would take the space of the comment being typed.
  if (isKeyboardVisible) return null;

  return (
    <Footer>
      <Row align="stretch" shouldWrap>
        {canAddToRoute && (
          <Button
            isFlexible
            icon={Route}
            label={t("route.actions.addStop")}
            onPress={addToRoute}
            style={styles.button}
          />
        )}
        <Button
          isFlexible
          variant={mural.is_gone ? "secondary" : "primary"}
          icon={Navigation}
          label={t("common.directions")}
          onPress={() => openDirections(mural)}
          style={styles.button}
        />
      </Row>
    </Footer>
  );
};

const styles = StyleSheet.create({ button: { gap: 6, paddingHorizontal: spacing.xs } });
