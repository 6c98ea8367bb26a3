import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhotosField } from "@/pages/upload/components/photos-field/PhotosField";
import { RestoredDraftNotice } from "@/pages/upload/components/restored-draft-notice/RestoredDraftNotice";
import { StepFooter } from "@/pages/upload/components/step-footer/StepFooter";
import { StepHeading } from "@/pages/upload/components/step-heading/StepHeading";
import { UploadQueue } from "@/pages/upload/components/upload-queue/UploadQueue";
import { WizardStep } from "@/pages/upload/components/wizard-step/WizardStep";
import { useDraft } from "@/pages/upload/draft/draft-context";
import { findPhotoPosition, MURAL_LIMITS } from "@/pages/upload/form/mural-form";
import { useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { usePhotoImport } from "@/pages/upload/hooks/usePhotoImport";
import { recoverPickedPhotos } from "@/pages/upload/photos/pick-photos";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Text } from "@/shared/ui/text/Text";

export const PhotosScreen = () => {
  const { t } = useTranslation();
  const photoImport = usePhotoImport(useDraft().storePhoto);
  const hasPhotoPosition = findPhotoPosition(useMuralValue("photos")) !== null;

  const importRecoveredPhotos = useEffectEvent(() =>
    recoverPickedPhotos().then(photoImport.importAssets),
  );
  useEffect(() => void importRecoveredPhotos(), []);

  return (
    <WizardStep step="photos">
      <ScrollBody>
        <StepHeading
          title={t("upload.photos.title")}
          subtitle={t("upload.photos.subtitle", { count: MURAL_LIMITS.photoCount })}
        />
        <RestoredDraftNotice />
        <PhotosField photoImport={photoImport} />
        {hasPhotoPosition && (
          <Row>
            <Icon icon={MapPinCheck} size="sm" color="routeText" />
            <Text variant="mono" color="routeText" style={styles.text}>
              {t("upload.photos.hasLocation")}
            </Text>
          </Row>
        )}
        <UploadQueue />
      </ScrollBody>
      <StepFooter step="photos" isLoading={photoImport.pendingCount > 0} />
    </WizardStep>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });
