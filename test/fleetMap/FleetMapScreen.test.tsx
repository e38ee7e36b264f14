import { screen } from "@testing-library/react-native";
import { advanceTime, chooseOption, fireAndFlush, pressButton, startApp } from "../support/app";
import { buildBuoy, getTimeMinutesAgo, NO_FIX } from "../support/factories";
import { PHONE_POSITION } from "../support/standIns";

const DISTANT_BUOY = { code: "B09", lat: 37 };

const openMap = (...buoys) => startApp("/map", { "GET /buoys": [{}, ...buoys].map(buildBuoy) });

test("a marker's callout has the position and the fix time", async () => {
  await openMap();
  await pressButton("Drifter B01, Online");
  expect(screen.getByText("37.86012, -76.14038")).toBeOnTheScreen();
  expect(screen.getByText("Fix 10:20, 12 min ago")).toBeOnTheScreen();
});

test("the callout opens Buoy Detail", async () => {
  await openMap();
  await pressButton("Drifter B01, Online");
  await pressButton(/Fix 10:20/);
  expect(screen.getByText("System Start")).toBeOnTheScreen();
});

test("the selected buoy's track ends at its last fix", async () => {
  const { api } = await openMap();
  await pressButton("Drifter B01, Online");
  await chooseOption("7 d");
  expect(api.getRequests("GET /buoys/*/trajectory").at(-1).query).toEqual({
    from: "2026-01-19T10:20:00.000Z",
    to: "2026-01-26T10:20:00.000Z",
  });
});

test("the track follows a new fix", async () => {
  const { api } = await openMap();
  await pressButton("Drifter B01, Online");
  api.replies["GET /buoys"] = [buildBuoy({ ageMin: 0 })];
  await advanceTime(30_000);
  expect(api.getRequests("GET /buoys/*/trajectory").at(-1).query.to).toBe(getTimeMinutesAgo(0));
});

test("a cluster has the worst status of its buoys, and zooms in on tap", async () => {
  const { services } = await openMap({ code: "B02", lat: 37.87, ageMin: 90 }, DISTANT_BUOY);
  await pressButton("2 buoys, worst status Offline");
  expect(services.moveCamera.mock.lastCall[0].zoom).toBeGreaterThan(14);
});

test("a cluster that zooming cannot separate lists its buoys", async () => {
  await openMap({ code: "B02" });
  await pressButton(/^2 buoys/);
  expect(screen.getByRole("button", { name: /Drifter B02/ })).toBeOnTheScreen();
});

test("the banner lists the buoys without a position", async () => {
  await openMap({ code: "B02", ...NO_FIX });
  await pressButton("1 buoy without position");
  expect(screen.getByRole("button", { name: /Drifter B02/ })).toBeOnTheScreen();
});

test("an archived buoy has no marker", async () => {
  await openMap({ ...DISTANT_BUOY, archivedAt: getTimeMinutesAgo(1) });
  expect(screen.getAllByTestId("marker")).toHaveLength(1);
});

test("of 500 buoys, only those in view have markers", async () => {
  await openMap(
    ...Array.from({ length: 499 }, (_, index) => ({
      code: `G${index}`,
      lat: index % 20,
      lon: Math.floor(index / 20),
    })),
  );
  await fireAndFlush(screen.getByTestId("map"), "moveEnd", {
    west: 4.5,
    east: 6.5,
    south: 4.5,
    north: 7.5,
  });
  expect(screen.getAllByTestId("marker")).toHaveLength(6);
});

test("toggles satellite imagery", async () => {
  await openMap();
  await pressButton("Satellite view");
  expect(screen.getByTestId("map")).toHaveProp("isSatellite", true);
});

test("offers a retry when the tiles do not load", async () => {
  await openMap();
  await advanceTime(15_000);
  expect(screen.getByRole("button", { name: "Map can’t load · Retry" })).toBeOnTheScreen();
});

describe("the phone's location", () => {
  test("is not requested by opening the map", async () => {
    const { services } = await openMap();
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test("centers the map on tap", async () => {
    const { services } = await openMap();
    await pressButton("Center on me");
    expect(services.moveCamera.mock.lastCall[0]).toMatchObject(PHONE_POSITION);
  });

  test("has no button after a refusal", async () => {
    const { services } = await openMap();
    services.location.requestPermission.mockResolvedValue(false);
    await pressButton("Center on me");
    expect(screen.queryByLabelText("Center on me")).toBeNull();
  });

  test("is never sent to the server", async () => {
    const { api } = await openMap();
    await pressButton("Center on me");
    await advanceTime(60_000);
    expect(JSON.stringify(api.requests)).not.toContain(String(PHONE_POSITION.lat));
  });
});
