import { screen } from "@testing-library/react-native";
import { pressButton, startApp } from "../support/app";
import { buildBuoy } from "../support/factories";

test("an unknown route leads back to Fleet", async () => {
  await startApp("/unknown");
  await pressButton("Back to Fleet");
  expect(screen.getByText("Drifter B01")).toBeOnTheScreen();
});

test("the error boundary recovers from malformed cached data", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const { api } = await startApp("/", { "GET /buoys": [{ id: "incomplete" }] });
  consoleError.mockRestore();

  api.replies["GET /buoys"] = [buildBuoy()];
  await pressButton("Reload from the server");
  expect(screen.getByText("Drifter B01")).toBeOnTheScreen();
});
