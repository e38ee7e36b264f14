import { fireEvent, screen } from "@testing-library/react-native";
import { chooseOption, fillFields, flushUpdates, pressButton, startApp } from "../support/app";
import { buildSource } from "../support/factories";
import { replyWithError } from "../support/fakeApi";

async function fillNewBuoy(replies) {
  const app = await startApp("/buoy/new", { "POST /buoys": {}, ...replies });
  await fillFields({ Name: "Smith Point", "Buoy code": "b02" });
  return app;
}

test("saves a new buoy with the defaults and an uppercase code", async () => {
  const { api } = await fillNewBuoy();
  await pressButton("Save");
  expect(api.getRequests("POST /buoys")[0].body).toEqual({
    name: "Smith Point",
    code: "B02",
    sourceId: "source-1",
    uploadIntervalMin: 20,
    offlineThresholdMin: 40,
    notes: "",
  });
});

test("closes after a save without a question", async () => {
  const { services } = await fillNewBuoy();
  await pressButton("Save");
  expect(screen.queryByLabelText("Buoy code")).toBeNull();
  expect(services.confirmAction).not.toHaveBeenCalled();
});

test("a double tap on Save sends one request", async () => {
  const { api } = await fillNewBuoy();
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();
  expect(api.getRequests("POST /buoys")).toHaveLength(1);
});

test("shows the server's refusal and keeps the input", async () => {
  const message = "Another buoy already uses this code.";
  await fillNewBuoy({
    "POST /buoys": replyWithError(409, {
      code: "conflict",
      message,
      fieldErrors: { code: message },
    }),
  });
  await pressButton("Save");
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Smith Point");
});

test("a save without a connection can be retried", async () => {
  const { api } = await fillNewBuoy();
  api.isReachable = false;
  await pressButton("Save");
  api.isReachable = true;
  await pressButton("Retry");
  expect(api.getRequests("POST /buoys")).toMatchObject([{ body: { name: "Smith Point" } }]);
});

test.each([
  [false, 1],
  [true, 0],
])("answering %s to discarding edits leaves %d form open", async (isConfirmed, expectedCount) => {
  const { services } = await fillNewBuoy();
  services.confirmAction.mockResolvedValue(isConfirmed);
  await pressButton("Close");
  expect(screen.queryAllByDisplayValue("Smith Point")).toHaveLength(expectedCount);
});

test("offers the source's unused codes", async () => {
  await startApp("/buoy/new", { "GET /sources": [buildSource({ unassignedCodes: ["B07"] })] });
  await chooseOption("B07");
  expect(screen.getByLabelText("Buoy code")).toHaveDisplayValue("B07");
});

test.each([
  [true, 1],
  [false, 0],
])("answering %s to a deletion sends %d request", async (isConfirmed, expectedCount) => {
  const { api, services } = await startApp("/buoy/B01/edit", { "DELETE /buoys/*": {} });
  services.confirmAction.mockResolvedValue(isConfirmed);
  await pressButton("Delete buoy");
  expect(api.getRequests("DELETE /buoys/*")).toHaveLength(expectedCount);
});
