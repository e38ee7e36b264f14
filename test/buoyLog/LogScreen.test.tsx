import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  getTexts,
  navigateTo,
  pickDate,
  pressButton,
  setSwitch,
  startApp,
} from "../support/app";
import { buildAlert, buildAnnotation, buildBuoy, getTimeMinutesAgo } from "../support/factories";

const CREATE_ROUTE = "POST /buoys/*/annotations";
const REPLIES = {
  [CREATE_ROUTE]: {},
  "PUT /buoys/*/annotations/*": {},
  "DELETE /buoys/*/annotations/*": {},
};

const openLog = (replies) => startApp("/buoy/B01/log", { ...REPLIES, ...replies });

test("merges starts, alerts and notes, newest first", async () => {
  await openLog({
    "GET /alerts": [buildAlert({ startedAt: getTimeMinutesAgo(10) })],
    "GET /buoys/*/annotations": [buildAnnotation({ startAt: getTimeMinutesAgo(30) })],
    "GET /buoys/*/system-starts": [{ id: "start-1", kind: "deploy", ts: getTimeMinutesAgo(20) }],
  });
  expect(getTexts(/^(Battery low|Deployed|Cleaned)/)).toEqual([
    "Battery low",
    "Deployed",
    "Cleaned the sonde",
  ]);
});

test("edits a note", async () => {
  const { api } = await openLog({ "GET /buoys/*/annotations": [buildAnnotation()] });
  await pressButton(/Cleaned the sonde/);
  await fillFields({ Note: "Replaced the wiper" });
  await pressButton("Save");
  expect(api.getRequests("PUT /buoys/*/annotations/*")).toMatchObject([
    { body: { id: "note-1", text: "Replaced the wiper" } },
  ]);
});

test("deletes a note", async () => {
  const { api } = await openLog({ "GET /buoys/*/annotations": [buildAnnotation()] });
  await pressButton(/Cleaned the sonde/);
  await pressButton("Delete note");
  expect(api.getRequests("DELETE /buoys/*/annotations/*")).toMatchObject([
    { pathname: "/buoys/B01/annotations/note-1" },
  ]);
});

test("a note from Trend can exclude the chart's period", async () => {
  const { api } = await startApp("/buoy/B01/trend?period=2026-01-25", REPLIES);
  await pressButton("Add a note for this period");
  await fillFields({ Note: "Fouled" });
  await pressButton("Turbidity", "checkbox");
  await pressButton("Save");
  expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    startAt: "2026-01-25T00:00:00.000Z",
    endAt: "2026-01-25T23:59:59.999Z",
    excludedParams: ["turb_fnu"],
  });
});

test("a period cannot end before it starts", async () => {
  await startApp("/buoy/B01/note");
  await fillFields({ Note: "On deck" });
  await setSwitch("Covers a period", true);
  await pickDate("To", "2026-01-20T00:00");
  await pressButton("Save");
  expect(screen.getByText("The end can’t come before the start.")).toBeOnTheScreen();
});

describe("a note written without a connection", () => {
  async function writeOfflineNote() {
    const app = await openLog();
    app.api.isReachable = false;
    await pressButton("Add note");
    await fillFields({ Note: "Recovered the drogue" });
    await pressButton("Save");
    await app.restartApp("/buoy/B01/log");
    return app;
  }

  test("is kept across a restart and marked as unsent", async () => {
    await writeOfflineNote();
    expect(screen.getByRole("button", { name: /Recovered the drogue/ })).toHaveTextContent(
      /not sent yet/,
    );
  });

  test("is sent once when the server answers again", async () => {
    const { api, restartApp } = await writeOfflineNote();
    api.isReachable = true;
    await advanceTime(30_000);
    await restartApp();
    expect(api.getRequests(CREATE_ROUTE)).toMatchObject([
      { body: { text: "Recovered the drogue" } },
    ]);
  });

  test("keeps its id when a lost response makes it be sent again", async () => {
    const { api } = await writeOfflineNote();
    api.isReachable = true;
    api.replies[CREATE_ROUTE] = jest
      .fn(() => ({}))
      .mockRejectedValueOnce(new TypeError("Network request failed"));
    await advanceTime(30_000);
    await advanceTime(30_000);

    const [first, second] = api.getRequests(CREATE_ROUTE);
    expect(second.body).toEqual(first.body);
  });

  test("is not sent to another server", async () => {
    const { api } = await writeOfflineNote();
    await navigateTo("/server");
    await fillFields({ Address: "lab.example.org" });
    api.isReachable = true;
    api.replies["GET /buoys"] = [buildBuoy({ code: "X99" })];
    await pressButton("Save");
    await advanceTime(30_000);
    const newRequests = api.requests.filter(({ origin }) => origin === "https://lab.example.org");
    expect(new Set(newRequests.map(({ route }) => route.split(" ")[0]))).toEqual(new Set(["GET"]));
  });
});
