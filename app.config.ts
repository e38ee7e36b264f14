import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import { version } from "./package.json";

const isProduction = process.env.APP_VARIANT === "production";
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

if (isProduction && !(iosGoogleMapsApiKey && androidGoogleMapsApiKey)) {
  throw new Error(
    "APP_VARIANT=production requires GOOGLE_MAPS_IOS_API_KEY and GOOGLE_MAPS_ANDROID_API_KEY",
  );
}

// The variants have different identifiers, so both can be installed on one phone.
const baseIdentifier = process.env.APP_IDENTIFIER || "app.neritic";
const identifier = isProduction ? baseIdentifier : `${baseIdentifier}.dev`;

const config: ExpoConfig = {
  name: isProduction ? "Neritic" : "Neritic Dev",
  slug: "neritic",
  scheme: isProduction ? "neritic" : "neritic-dev",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Neritic connects to your team’s server on this network.",
    },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0A5FD0",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    "react-native-map-link",
    "@react-native-community/datetimepicker",
    ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ["expo-dev-client", { addGeneratedScheme: !isProduction }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#0A5FD0" }],
    // Android cannot restrict plain HTTP to local addresses.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Neritic shows where you are on the map and how far away a buoy is. Your location stays on this phone.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 180,
        backgroundColor: "#F2F4F8",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#070B11" },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

// expo-notifications adds the push entitlement, which local notifications do not need.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults["aps-environment"];
  return modConfig;
});
