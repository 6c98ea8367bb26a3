import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import type { Visibility } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Photo, type PhotoSource } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const visibilityIcons = { public: Globe, followers: Users, private: Lock };

const stateColors = {
  published: "textTertiary",
  gone: "textTertiary",
  unpublished: "warning",
  hidden: "warning",
  incomplete: "warning",
} as const;

export type OwnItemState = keyof typeof stateColors;

type OwnItemRowProps = {
  item: { title: string; visibility: Visibility; published_at: string | null };
  photo: PhotoSource | null | undefined;
  path: string;
  state: OwnItemState;
  editPath: string;
  /** Set while the item waits in the outbox. Its status replaces the state and Edit. */
  write?: PendingWrite;
};

/** One of the user's murals or routes, with its visibility and its state or age. */
export const OwnItemRow = ({ item, photo, path, state, editPath, write }: OwnItemRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeAgo } = useFormatters();
  const stateText =
    state === "published"
      ? item.published_at && formatTimeAgo(item.published_at)
      : t(`profile.content.states.${state}`);

  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Touchable onPress={() => router.push(path)} style={styles.content}>
          <Photo photo={photo} style={styles.photo} />
          <Column isFlexible>
            <Text variant="itemTitle" numberOfLines={2}>
              {item.title}
            </Text>
            <Row gap="xs">
              <Icon icon={visibilityIcons[item.visibility]} size="xs" color="textSecondary" />
              <Text variant="mono" color="textSecondary">
                {t(`common.visibility.${item.visibility}`)}
              </Text>
            </Row>
            {!write && (
              <Text variant="mono" color={stateColors[state]}>
                {stateText}
              </Text>
            )}
          </Column>
        </Touchable>
        {!write && (
          <IconButton
            isCompact
            icon={Pencil}
            color="textSecondary"
            label={t("profile.content.edit", { title: item.title })}
            onPress={() => router.push(editPath)}
          />
        )}
      </Row>
      {write && <WriteStatus write={write} />}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm - 2 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: {
    width: 64,
    height: 64,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
