import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { pickAvatar } from "@/pages/settings/form/pick-avatar";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { Field } from "@/shared/ui/field/Field";
import { Text } from "@/shared/ui/text/Text";
import { showToast } from "@/shared/ui/toast/toast-store";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { spacing } from "@/theme/scales";

type AvatarFieldProps = {
  name: string;
  uri: string | null;
  error: string | undefined;
  onChange: (uri: string | null) => void;
};

export const AvatarField = ({ name, uri, error, onChange }: AvatarFieldProps) => {
  const { t } = useTranslation();
  const label = t(`settings.profile.${uri ? "changePhoto" : "addPhoto"}`);

  const pickFrom = (source: "camera" | "library") =>
    pickAvatar(source).then(
      (pickedUri) => pickedUri && onChange(pickedUri),
      () => showToast(t("settings.profile.photoUnreadable"), { tone: "error" }),
    );

  const showSources = () =>
    showActionMenu({
      title: label,
      actions: [
        { label: t("settings.profile.library"), icon: Images, onPress: () => pickFrom("library") },
        { label: t("settings.profile.camera"), icon: Camera, onPress: () => pickFrom("camera") },
        !!uri && {
          label: t("upload.photos.remove"),
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange(null),
        },
      ],
    });

  return (
    <Field error={error}>
      <Touchable aria-label={label} onPress={showSources} style={styles.button}>
        <Avatar name={name} url={uri} size="lg" />
        <Text variant="mono" color="accentText">
          {label}
        </Text>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: "center", alignItems: "center", gap: spacing.sm, padding: spacing.sm },
});
