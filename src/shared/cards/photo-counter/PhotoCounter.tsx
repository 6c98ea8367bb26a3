import { Text } from "@/shared/ui/text/Text";
import { radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type PhotoCounterProps = { index: number; photoCount: number };

/** "2 / 4" in the bottom corner of its parent, if there are several photos. */
export const PhotoCounter = ({ index, photoCount }: PhotoCounterProps) => {
  const styles = useStyles();
  if (photoCount <= 1) return null;

  return (
    <Text
      aria-hidden
      variant="mono"
      color="onScrim"
      maxFontSizeMultiplier={1.2}
      style={styles.counter}
    >
      {`${index + 1} / ${photoCount}`}
    </Text>
  );
};

const useStyles = createThemedStyles((colors) => ({
  counter: {
    position: "absolute",
    right: screenMargin,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
}));
