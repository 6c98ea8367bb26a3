import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHeroHeight } from "@/pages/mural/hooks/useHeroHeight";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const BAR_HEIGHT = 56;
const FADE_DISTANCE = 48;

type HeaderAction = { icon: LucideIcon; label: string; isDisabled?: boolean; onPress: () => void };

type CollapsingHeaderProps = {
  title?: string;
  scrollOffset?: SharedValue<number>;
  actions?: (HeaderAction | false)[];
};

const calculateFade = (offset: number | undefined, startOffset: number) => {
  "worklet";
  return interpolate(offset ?? 0, [startOffset, startOffset + FADE_DISTANCE], [0, 1], "clamp");
};

/** Buttons over the photo, which become a bar with the title once the photo has scrolled away. */
export const CollapsingHeader = ({ title, scrollOffset, actions = [] }: CollapsingHeaderProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const barOffset = useHeroHeight() - top - BAR_HEIGHT - FADE_DISTANCE;

  const barStyle = useAnimatedStyle(() => ({
    opacity: calculateFade(scrollOffset?.get(), barOffset),
  }));
  const buttonFrameStyle = useAnimatedStyle(() => ({
    opacity: 1 - calculateFade(scrollOffset?.get(), barOffset),
  }));
  const titleStyle = useAnimatedStyle(() => {
    const progress = calculateFade(scrollOffset?.get(), barOffset + FADE_DISTANCE);
    return { opacity: progress, transform: [{ translateY: (1 - progress) * spacing.sm }] };
  });

  const renderButton = (action: HeaderAction) => (
    <View key={action.label}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.buttonFrame, buttonFrameStyle]} />
      <IconButton variant="plain" {...action} />
    </View>
  );

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.bar, barStyle]} />
      <Row style={styles.content}>
        {renderButton({ icon: ArrowLeft, label: t("common.back"), onPress: goBack })}
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {actions.filter((action) => !!action).map(renderButton)}
      </Row>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: { position: "absolute", top: 0, right: 0, left: 0, zIndex: 1 },
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  content: { height: BAR_HEIGHT, paddingHorizontal: spacing.md },
  title: { flex: 1 },
  buttonFrame: {
    margin: 2,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
