import { router } from "expo-router";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DetailsFields } from "@/pages/upload/components/details-fields/DetailsFields";
import { DETAILS_KEYBOARD_OFFSET } from "@/pages/upload/components/details-fields/keyboard-offset";
import { LocationSummary } from "@/pages/upload/components/location-summary/LocationSummary";
import { PhotosField } from "@/pages/upload/components/photos-field/PhotosField";
import { VisibilityField } from "@/pages/upload/components/visibility-field/VisibilityField";
import { useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { usePhotoImport } from "@/pages/upload/hooks/usePhotoImport";
import { useEditSubmission } from "@/pages/upload/screens/edit-screen/useEditSubmission";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Button } from "@/shared/ui/button/Button";
import { Field } from "@/shared/ui/field/Field";
import { Footer } from "@/shared/ui/footer/Footer";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { spacing } from "@/theme/scales";

export const EditScreen = () => {
  const { t } = useTranslation();
  const muralId = useMuralValue("id");
  const photoImport = usePhotoImport();
  const submitEdit = useEditSubmission();
  const { isSubmitting } = useFormState();

  return (
    <Screen>
      <Header leading="close" title={t("upload.edit.title")} />
      <OfflineBanner message={t("upload.review.offline")} />
      <ScrollBody bottomOffset={DETAILS_KEYBOARD_OFFSET} contentContainerStyle={styles.content}>
        <PhotosField photoImport={photoImport} />
        <DetailsFields />
        <Field label={t("upload.location.label")}>
          <LocationSummary onChange={() => router.push(`/m/${muralId}/edit/location`)} />
        </Field>
        <VisibilityField />
      </ScrollBody>
      <Footer>
        <Button
          variant="primary"
          label={t("upload.edit.save")}
          isLoading={isSubmitting || photoImport.pendingCount > 0}
          onPress={submitEdit}
        />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
