import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Text as SvgText } from "react-native-svg";
import type { Profile } from "@/lib/api/generated/types.gen";
import { Photo } from "@/shared/ui/photo/Photo";
import { fontFamilies } from "@/theme/fonts";
import { useTheme } from "@/theme/useTheme";

/** Below the status bar. */
export const COVER_HEIGHT = 132;

const PATTERN_LINE_INDEXES = [1, 2, 3, 4, 5, 6];
const PATTERN_LINE_LENGTH = 48;

/** The profile's first mural, or the handle repeated like a pasted poster. */
export const ProfileCover = ({ profile }: { profile: Profile }) => {
  const { colors } = useTheme();
  const line = "".padEnd(PATTERN_LINE_LENGTH, `${profile.user.handle.toUpperCase()} `);
  const { top } = useSafeAreaInsets();

  return (
    <View
      aria-hidden
      style={{ height: top + COVER_HEIGHT, backgroundColor: colors.accentBackground }}
    >
      {profile.cover_photo ? (
        <Photo photo={profile.cover_photo} size="large" style={StyleSheet.absoluteFill} />
      ) : (
        <Svg width="100%" height="100%">
          {PATTERN_LINE_INDEXES.map((index) => (
            <SvgText
              key={index}
              x={-56 * index - 24}
              y={44 * index}
              transform="rotate(-8)"
              fill={colors.accent}
              opacity={0.18}
              fontFamily={fontFamilies.heading}
              fontSize={40}
            >
              {line}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
};
