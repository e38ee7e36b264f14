import { screen } from "@testing-library/react-native";
import { getLabels, pressButton, startApp } from "../support/app";
import { buildBuoy } from "../support/factories";

const openFind = (ageMin) => startApp("/buoy/B01/find", { "GET /buoys": [buildBuoy({ ageMin })] });

test("shows the estimate and the last fix without location permission", async () => {
  await openFind(60);
  expect(getLabels(/-76\.14038$/)).toEqual([
    "Estimated now, within about 0.24 nmi 37.86612, -76.14038",
    "Last fix 09:32, 1 h 0 min ago 37.86012, -76.14038",
  ]);
});

test("shows the distance and true bearing from the phone", async () => {
  await openFind(60);
  await pressButton("Use my location");
  expect(getLabels(/^(Distance|Bearing)/)).toEqual([
    "Distance to estimate 1.36 nmi",
    "Bearing 000° true",
  ]);
});

test("past three hours it says why there is no estimate", async () => {
  await openFind(181);
  expect(screen.queryByLabelText(/^Estimated/)).toBeNull();
  expect(screen.getByText(/the last fix is more than 3 hours old/)).toBeOnTheScreen();
});

test("a shared position says that it is an estimate", async () => {
  const { services } = await openFind(60);
  await pressButton("Share position");
  expect(services.shareText).toHaveBeenCalledWith(
    "Drifter B01, estimate: 37.86612, -76.14038 (Mon 26 Jan 2026, 10:32 UTC)",
  );
});

test("opens the position in a chart app", async () => {
  const { services } = await openFind(181);
  await pressButton("Open in a chart app");
  expect(services.openChartApp.mock.lastCall[0]).toMatchObject({ lat: 37.86012, lon: -76.14038 });
});
