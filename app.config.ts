import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.murada";
const BACKGROUND_COLOR = "#0e0e0f";
/** URL paths on the public server that open in the app. */
const APP_LINK_PREFIXES = ["/m/", "/r/", "/u/", "/sign-in"];

const permissionTexts = {
  en: {
    NSCameraUsageDescription: "Murada uses the camera to photograph the murals you add.",
    NSPhotoLibraryUsageDescription:
      "Murada uses the photos you choose to add a mural or an avatar.",
    NSLocationWhenInUseUsageDescription:
      "Murada uses your location to show murals near you, place new ones and guide your walks.",
  },
  es: {
    NSCameraUsageDescription: "Murada usa la cámara para fotografiar los murales que añades.",
    NSPhotoLibraryUsageDescription:
      "Murada usa las fotos que eliges para añadir un mural o una foto de perfil.",
    NSLocationWhenInUseUsageDescription:
      "Murada usa tu ubicación para mostrarte murales cercanos, situar los nuevos y guiar tus paseos.",
  },
  ca: {
    NSCameraUsageDescription:
      "Murada fa servir la càmera per fotografiar els murals que afegeixes.",
    NSPhotoLibraryUsageDescription:
      "Murada fa servir les fotos que tries per afegir un mural o una foto de perfil.",
    NSLocationWhenInUseUsageDescription:
      "Murada fa servir la teva ubicació per mostrar-te murals propers, situar-ne de nous i guiar els teus passeigs.",
  },
};

const { EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;

// Universal links and app links work over HTTPS only.
const appLinkHost = EXPO_PUBLIC_API_URL?.startsWith("https://")
  ? new URL(EXPO_PUBLIC_API_URL).hostname
  : undefined;

// The Firebase plugins fail `expo prebuild` without their service files.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
    : [];

const createPlugins = (assetDirectory: string): ExpoConfig["plugins"] => [
  ["expo-router", { sitemap: false }],
  "expo-font",
  "expo-image",
  "expo-sqlite",
  "expo-web-browser",
  "@maplibre/maplibre-react-native",
  "@react-native-community/datetimepicker",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
  ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    {
      image: `${assetDirectory}/splash-icon.png`,
      imageWidth: 160,
      backgroundColor: BACKGROUND_COLOR,
    },
  ],
  [
    "expo-image-picker",
    {
      cameraPermission: permissionTexts.en.NSCameraUsageDescription,
      photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ...firebasePlugins,
];

/** `assetDirectory` is relative to the Expo project that uses the configuration. */
export const createAppConfig = (assetDirectory: string): ExpoConfig => ({
  name: "Murada",
  slug: "murada",
  scheme: "murada",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: `${assetDirectory}/icon.png`,
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: appLinkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: APP_LINK_PREFIXES.map((pathPrefix) => ({
              scheme: "https",
              host: appLinkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  plugins: createPlugins(assetDirectory),
  experiments: { reactCompiler: true },
});

export default createAppConfig("./assets");
