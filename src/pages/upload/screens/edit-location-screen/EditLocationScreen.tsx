import { useTranslation } from "react-i18next";
import { LocationField } from "@/pages/upload/components/location-field/LocationField";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { goBack } from "@/shared/ui/header/go-back";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";

export const EditLocationScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t("upload.location.title")} />
      <LocationField />
      <Footer>
        <Button variant="primary" label={t("common.done")} onPress={goBack} />
      </Footer>
    </Screen>
  );
};
