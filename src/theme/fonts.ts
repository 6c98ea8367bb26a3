// Each weight is imported by its own path: a package root bundles the whole family.
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_600SemiBold } from "@expo-google-fonts/hanken-grotesk/600SemiBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";

export const fontFiles = {
  Archivo_800ExtraBold,
  HankenGrotesk_400Regular,
  HankenGrotesk_600SemiBold,
  SpaceMono_400Regular,
};

export const fontFamilies = {
  heading: "Archivo_800ExtraBold",
  body: "HankenGrotesk_400Regular",
  bodyStrong: "HankenGrotesk_600SemiBold",
  mono: "SpaceMono_400Regular",
} satisfies Record<string, keyof typeof fontFiles>;
