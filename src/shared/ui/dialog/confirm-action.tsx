import { i18n } from "@/lib/i18n/i18n";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { showDialog } from "@/shared/ui/dialog/dialog-store";
import { Text } from "@/shared/ui/text/Text";

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Asks in a sheet, and resolves to whether the user confirmed. */
export const confirmAction = async ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> => {
  const isConfirmed = await showDialog<boolean>(title, (close) => (
    <>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <Column gap="sm">
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={() => close(true)}
        />
        <Button
          variant="ghost"
          label={cancelLabel ?? i18n.t("common.cancel")}
          onPress={() => close(false)}
        />
      </Column>
    </>
  ));
  return isConfirmed ?? false;
};
