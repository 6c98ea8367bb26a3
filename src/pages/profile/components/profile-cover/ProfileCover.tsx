import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Profile } from "@/lib/api/generated/types.gen";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { createThemedStyles } from "@/theme/themed-styles";

/** Below the status bar. */
export const COVER_HEIGHT = 132;

const PATTERN_LENGTH = 160;

/** The profile's first mural, or the handle repeated like a pasted poster. */
export const ProfileCover = ({ profile }: { profile: Profile }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View aria-hidden style={[styles.cover, { height: top + COVER_HEIGHT }]}>
      {profile.cover_photo ? (
        <Photo photo={profile.cover_photo} size="large" style={StyleSheet.absoluteFill} />
      ) : (
        <Text variant="display" color="accent" allowFontScaling={false} style={styles.pattern}>
          {"".padEnd(PATTERN_LENGTH, `${profile.user.handle} `)}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  cover: { overflow: "hidden", backgroundColor: colors.accentBackground },
  pattern: {
    position: "absolute",
    top: -48,
    left: "-20%",
    width: "170%",
    opacity: 0.18,
    transform: [{ rotate: "-8deg" }],
  },
}));
