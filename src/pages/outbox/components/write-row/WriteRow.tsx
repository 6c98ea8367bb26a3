import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { getDocumentUrl } from "@/lib/cache/usePhotoUri";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { getItemFilePath } from "@/lib/outbox/outbox-storage";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { confirmDiscard } from "@/shared/offline/confirm-discard";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Photo } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const WriteRow = ({ write }: { write: PendingWrite }) => {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const styles = useStyles();
  const { label, subject, text, fileNames = [] } = write.definition.describe(write.payload, t);
  const age = formatTimeAgo(write.createdAt);

  return (
    <Column gap="sm" style={styles.row}>
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <Text variant="label">{joinDetails(subject ? label : null, age)}</Text>
          <Text variant="itemTitle">{subject || label}</Text>
        </Column>
        {write.state === "queued" && (
          <IconButton
            variant="plain"
            icon={X}
            label={t("offline.outbox.discardItem", { label: subject || label })}
            onPress={() => confirmDiscard(write.id)}
            style={styles.discard}
          />
        )}
      </Row>
      {text ? (
        <Text selectable color="textSecondary" numberOfLines={write.failure ? undefined : 3}>
          {text}
        </Text>
      ) : null}
      {fileNames.length > 0 && (
        <Row gap="xs" shouldWrap>
          {fileNames.map((fileName) => (
            <Photo
              key={fileName}
              photo={{ url: getDocumentUrl(getItemFilePath(write, fileName)) }}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
      <WriteStatus write={write} />
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.lg },
  discard: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  photo: {
    width: 64,
    height: 64,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
