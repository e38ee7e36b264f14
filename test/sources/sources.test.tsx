import { screen } from "@testing-library/react-native";
import { chooseOption, fillFields, getTexts, pressButton, startApp } from "../support/app";
import { buildSource } from "../support/factories";
import { replyWithError } from "../support/fakeApi";

describe("the list", () => {
  test.each([
    [{}, "Synced 2 min ago · 1 buoy"],
    [{ lastSyncStatus: "auth_failed" }, "Check credentials"],
    [{ lastSyncStatus: "unreachable" }, "Server unreachable"],
    [
      { syncProgress: { importedFileCount: 8420, totalFileCount: 26_280 } },
      "Importing 8,420 of 26,280 files",
    ],
  ])("shows %j as %s", async (overrides, expectedText) => {
    await startApp("/sources", { "GET /sources": [buildSource(overrides)] });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("warns about an auto-sync interval that makes healthy buoys read Offline", async () => {
    await startApp("/sources", { "PUT /settings": ({ body }) => body });
    await pressButton(/Auto-sync/);
    await chooseOption(/Every 30 min/);
    expect(screen.getByText("1 healthy buoy can read Offline between syncs.")).toBeOnTheScreen();
  });
});

describe("the form", () => {
  test("requires the host and the username", async () => {
    await startApp("/source/new");
    await pressButton("Save");
    expect(getTexts(/^Enter /)).toEqual(["Enter the host.", "Enter the username."]);
  });

  test("defaults to port 21, TLS and UTC", async () => {
    const { api } = await startApp("/source/new", { "POST /sources": {} });
    await fillFields({ Host: "ftp.example.org", Username: "lab" });
    await pressButton("Save");
    expect(api.getRequests("POST /sources")[0].body).toMatchObject({
      port: 21,
      useTls: true,
      utcOffsetMin: 0,
    });
  });

  test("saves the logger time zone", async () => {
    const { api } = await startApp("/source/source-1/edit", { "PUT /sources/*": {} });
    await pressButton(/Logger time zone/);
    await chooseOption("UTC−5");
    await pressButton("Save");
    expect(api.getRequests("PUT /sources/*")[0].body.utcOffsetMin).toBe(-300);
  });

  test("an edit clears the result of a connection test", async () => {
    await startApp("/source/source-1/edit", {
      "POST /sources/test": { status: "ok", message: "", codes: [] },
    });
    await pressButton("Test connection");
    expect(screen.getByText("Connected")).toBeOnTheScreen();
    await fillFields({ Port: "990" });
    expect(screen.queryByText("Connected")).toBeNull();
  });

  test("explains a blocked deletion", async () => {
    const message = "Buoys still use this source.";
    await startApp("/source/source-1/edit", {
      "DELETE /sources/*": replyWithError(409, { code: "conflict", message }),
    });
    await pressButton("Delete source");
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
