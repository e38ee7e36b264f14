import { useImperativeHandle } from "react";
import { Pressable, RefreshControl, Switch, View } from "react-native";

export const SERVER_URL = "https://buoys.example.org";
/** One nautical mile south of the default buoy. */
export const PHONE_POSITION = { lat: 37.84348, lon: -76.14038 };

export function createServices(api) {
  const moveCamera = jest.fn();
  const secureItems = new Map();

  function MapCanvas({ ref, markers, ...props }) {
    useImperativeHandle(ref, () => ({ moveCamera }));
    return (
      <View testID="map" {...props}>
        {markers.map(({ key, label, onPress }) => (
          <Pressable key={key} testID="marker" role="button" aria-label={label} onPress={onPress} />
        ))}
      </View>
    );
  }

  function DatePicker({ label, onChange, children }) {
    return (
      <View aria-label={label} onChange={onChange}>
        {children}
      </View>
    );
  }

  return {
    defaultServerUrl: SERVER_URL,
    fetch: api.fetch,
    MapCanvas,
    moveCamera,
    DatePicker,
    RefreshControl,
    Switch,
    confirmAction: jest.fn(async () => true),
    shareText: jest.fn(),
    openChartApp: jest.fn(),
    setSystemAppearance: jest.fn(),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
    },
    files: { downloadFile: jest.fn(async () => {}), shareFile: jest.fn(), deleteFile: jest.fn() },
    location: {
      hasPermission: jest.fn(async () => false),
      requestPermission: jest.fn(async () => true),
      getPosition: async () => PHONE_POSITION,
      async watchPosition(listener) {
        listener(PHONE_POSITION);
        return { remove() {} };
      },
    },
    notifications: {
      startChecks: jest.fn(async () => true),
      stopChecks: jest.fn(),
      showNotification: jest.fn(),
      watchTaps: () => () => {},
    },
  };
}
