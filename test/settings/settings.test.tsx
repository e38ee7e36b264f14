import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { THEMES } from "@/ui/theme";
import { chooseOption, fillFields, pressButton, startApp } from "../support/app";
import { buildBuoy } from "../support/factories";
import { delayUntilAborted, replyWithError } from "../support/fakeApi";

const UNAUTHORIZED = replyWithError(401, {
  code: "unauthorized",
  message: "This server needs a valid access token.",
});

async function changeSetting(settingName, optionName) {
  const app = await startApp("/sources");
  await pressButton(settingName);
  await chooseOption(optionName);
  return app;
}

test.each([
  [/^Temperature/, "°F", "57.20"],
  [/^Distance/, "Kilometers", /drifting 0.7 km\/h/],
  [/^Coordinates/, /^Degrees and minutes/, "37° 51.607′ N, 76° 8.423′ W"],
])("%s set to %s applies after a restart", async (settingName, optionName, expectedText) => {
  const { restartApp } = await changeSetting(settingName, optionName);
  await restartApp("/buoy/B01");
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the appearance setting overrides the system's", async () => {
  await changeSetting(/^Appearance/, "Dark");
  expect(screen.getByText("Lab server")).toHaveStyle({ color: THEMES.dark.text });
});

describe("the server address", () => {
  test("a build without a default connects on its first screen", async () => {
    await startApp("/", {}, { defaultServerUrl: undefined });
    await fillFields({ Address: "lab.example.org" });
    await pressButton("Connect");
    expect(screen.getByText("Drifter B01")).toBeOnTheScreen();
  });

  test("is not used after a failed check", async () => {
    const { api, restartApp } = await startApp("/server", { "GET /settings": UNAUTHORIZED });
    await fillFields({ Address: "lab.example.org" });
    await pressButton("Save");
    await restartApp();
    expect(api.requests.at(-1).origin).toBe("https://buoys.example.org");
  });

  test("another server does not show the previous one's cache", async () => {
    const { api, restartApp } = await startApp();
    await restartApp("/server");
    api.replies["GET /buoys"] = delayUntilAborted;
    await fillFields({ Address: "lab.example.org" });
    await pressButton("Save");
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });
});

describe("the access token", () => {
  async function enterToken() {
    const app = await startApp("/", {
      "GET /buoys": ({ headers }) =>
        headers.get("Authorization") === "Bearer abc123" ? [buildBuoy()] : UNAUTHORIZED(),
    });
    await pressButton("Enter token");
    await fillFields({ Token: "abc123" });
    await pressButton("Save");
    return app;
  }

  test("takes effect at once", async () => {
    await enterToken();
    expect(screen.getByText("Drifter B01")).toBeOnTheScreen();
  });

  test("survives a restart outside AsyncStorage", async () => {
    const { api, restartApp } = await enterToken();
    await restartApp();
    expect(api.requests.at(-1).headers.get("Authorization")).toBe("Bearer abc123");
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      "abc123",
    );
  });

  test("is not sent to another server", async () => {
    const { api, restartApp } = await enterToken();
    await restartApp("/server");
    await fillFields({ Address: "lab.example.org" });
    await pressButton("Save");

    const newRequests = api.requests.filter(({ origin }) => origin === "https://lab.example.org");
    expect(new Set(newRequests.map(({ headers }) => headers.get("Authorization")))).toEqual(
      new Set([null]),
    );
  });
});
