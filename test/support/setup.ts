import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { NOW } from "./factories";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-glass-effect", () => ({ isLiquidGlassAvailable: () => false }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `neritic://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

// Jest has no `require.context`. This context loads the same route files.
jest.mock("@/routeContext", () => {
  const paths = jest.requireActual("node:fs").readdirSync("src/app", { recursive: true });
  const routeContext = (key) => jest.requireActual(`../../src/app/${key}`);
  routeContext.keys = () =>
    paths.filter((path) => path.endsWith(".tsx")).map((path) => `./${path}`);
  return { routeContext };
});

// The test renderer computes no layout.
jest.mock("@/ui/useLayoutSize", () => {
  const size = { width: 390, height: 780 };
  return { useLayoutSize: () => [size, () => {}] };
});

beforeEach(async () => {
  globalThis.setTimeZone("UTC");
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  AppState.addEventListener.mockReturnValue({ remove() {} });
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());
