import { StyleSheet, View } from "react-native";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { avatarColors } from "@/theme/colors";
import { radius } from "@/theme/scales";

const sizes = { sm: 32, md: 40, lg: 80 };

type AvatarProps = { name: string; url?: string | null; size?: keyof typeof sizes };

const selectColor = (name: string) => {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[hash % avatarColors.length];
};

/** The user's photo, over their initial on a colour that their name determines. */
export const Avatar = ({ name, url, size = "md" }: AvatarProps) => {
  const diameter = sizes[size];
  const [initial] = [...name.trim()];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: selectColor(name) },
      ]}
    >
      <Text
        variant="itemTitle"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: diameter * 0.4, lineHeight: diameter * 0.5 }}
      >
        {initial}
      </Text>
      {url ? <Photo photo={{ url }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    overflow: "hidden",
  },
});
