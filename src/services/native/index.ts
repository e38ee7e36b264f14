import Constants from "expo-constants";
import * as SecureStore from "expo-secure-store";
import { Appearance, Linking, Platform, RefreshControl, Share, Switch } from "react-native";
import { showLocation } from "react-native-map-link";
import { confirmAction } from "@/services/native/confirmation";
import { fileService } from "@/services/native/files";
import GoogleMapCanvas from "@/services/native/GoogleMapCanvas";
import { locationService } from "@/services/native/location";
import { notificationService } from "@/services/native/notifications";
import SystemDatePicker from "@/services/native/SystemDatePicker";
import type { Services } from "@/services/types";

/** The background task reads the access token while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Without a key, the Google Maps SDK crashes when a map mounts. */
const hasMapsKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const nativeServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  fetch,
  MapCanvas: hasMapsKey ? GoogleMapCanvas : null,
  DatePicker: SystemDatePicker,
  RefreshControl,
  Switch,
  confirmAction,
  async shareText(message) {
    await Share.share({ message });
  },
  async openChartApp({ lat, lon }, title) {
    // Android offers every app that handles geo: links, which includes nautical chart apps.
    if (Platform.OS === "android") return Linking.openURL(`geo:${lat},${lon}?q=${lat},${lon}`);
    await showLocation({
      latitude: lat,
      longitude: lon,
      title,
      googleForceLatLon: true,
      appsWhiteList: ["apple-maps", "google-maps", "osmand", "maps-me"],
      dialogTitle: "Open in a chart app",
    });
  },
  setSystemAppearance(appearance) {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  },
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  },
  files: fileService,
  location: locationService,
  notifications: notificationService,
};
