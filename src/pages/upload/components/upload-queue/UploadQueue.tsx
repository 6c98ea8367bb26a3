import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePendingMurals } from "@/lib/outbox/pending-murals";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";
import { Column } from "@/shared/ui/column/Column";
import { Photo } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Section } from "@/shared/ui/section/Section";
import { Text } from "@/shared/ui/text/Text";
import { radius } from "@/theme/scales";

/** The progress of earlier murals, while the user adds the next one. */
export const UploadQueue = () => {
  const { t } = useTranslation();
  const pendingMurals = usePendingMurals();
  const current =
    pendingMurals.find(({ write }) => write.state === "sending") ?? pendingMurals.at(-1);
  if (!current) return null;

  return (
    <Section title={t("upload.queue.title", { count: pendingMurals.length })}>
      <Row gap="md" align="flex-start">
        <Photo photo={current.mural.cover_photo} style={styles.cover} />
        <Column isFlexible gap="xs">
          <Text variant="itemTitle" numberOfLines={1}>
            {current.mural.title}
          </Text>
          <WriteStatus write={current.write} />
        </Column>
      </Row>
    </Section>
  );
};

const styles = StyleSheet.create({
  cover: { width: 52, height: 52, borderRadius: radius.control },
});
