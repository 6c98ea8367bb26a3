import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type ViewerHeaderProps = { title: string; index: number; photoCount: number };

export const ViewerHeader = ({ title, index, photoCount }: ViewerHeaderProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <Row style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <IconButton
        variant="plain"
        icon={X}
        color="onScrim"
        label={t("common.close")}
        onPress={goBack}
      />
      <Text
        role="heading"
        variant="itemTitle"
        color="onScrim"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {photoCount > 1 && (
        <Text variant="mono" color="onScrim">{`${index + 1} / ${photoCount}`}</Text>
      )}
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: screenMargin,
    backgroundColor: colors.scrim,
  },
  title: { flex: 1 },
}));
