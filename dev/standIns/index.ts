import type { Position } from "@/services/mapTypes";
import type { LocationService, Services } from "@/services/types";
import BrowserDatePicker from "./BrowserDatePicker";
import BrowserRefreshControl from "./BrowserRefreshControl";
import BrowserSwitch from "./BrowserSwitch";
import CoastlineMap from "./CoastlineMap";
import { browserFiles } from "./files";

function convertPosition({ coords }: GeolocationPosition): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

const browserLocation: LocationService = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: "geolocation" })).state === "granted",
  requestPermission: () =>
    browserLocation.getPosition().then(
      () => true,
      () => false,
    ),
  getPosition: () =>
    new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    ).then(convertPosition),
  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) =>
      listener(convertPosition(position)),
    );
    return { remove: () => navigator.geolocation.clearWatch(watchId) };
  },
};

export const browserServices: Services = {
  defaultServerUrl: `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  fetch: (url, init) => fetch(url, init),
  MapCanvas: CoastlineMap,
  DatePicker: BrowserDatePicker,
  RefreshControl: BrowserRefreshControl,
  Switch: BrowserSwitch,
  confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  shareText: async (text) => window.alert(`Share sheet\n\n${text}`),
  openChartApp: async ({ lat, lon }, title) =>
    window.alert(`Chart app\n\n${title}: ${lat}, ${lon}`),
  setSystemAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === "system" ? "light dark" : appearance;
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  files: browserFiles,
  location: browserLocation,
  // A browser has no background task, so the preview stores the setting and shows nothing.
  notifications: {
    startChecks: async () => true,
    stopChecks: async () => {},
    showNotification: async () => {},
    watchTaps: () => () => {},
  },
};
