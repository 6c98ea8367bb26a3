import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { goBack } from "@/shared/ui/header/go-back";

type PickerFooterProps = { stopCount: number; children?: ReactNode };

export const PickerFooter = ({ stopCount, children }: PickerFooterProps) => {
  const { t } = useTranslation();
  const label = stopCount > 0 ? t("route.picker.done", { count: stopCount }) : t("common.done");

  return (
    <Footer>
      {children}
      <Button variant={stopCount > 0 ? "primary" : "secondary"} label={label} onPress={goBack} />
    </Footer>
  );
};
