import { screen } from "@testing-library/react-native";
import { getTexts, pressButton, startApp } from "../support/app";
import { buildSource } from "../support/factories";

const GROUP = {
  kind: "out_of_range",
  buoyId: "B01",
  buoyCode: "B01",
  column: "bga_ugl",
  title: "Value out of range",
  reason: "The value was left out.",
  count: 1700,
};
const REPLIES = {
  "GET /sources": [buildSource({ unassignedCodes: ["B07"] })],
  "GET /sources/*/import-report": {
    fileCount: 9,
    rowsImported: 2000,
    rowsRejected: 0,
    problemGroups: [GROUP],
  },
  "GET /sources/*/import-problems": [
    { id: 1, path: "2026/01/26/B01_20260126_1020.csv", line: 2, rawText: "-0.02" },
  ],
};

test("Buoy Detail leads to the buoy's grouped problems", async () => {
  await startApp("/buoy/B01", REPLIES);
  await pressButton(/Import report/);
  expect(screen.getByText("1,700 times · B01 · bga_ugl")).toBeOnTheScreen();
});

test("a group lists each problem's line, file and raw text", async () => {
  await startApp("/source/source-1", REPLIES);
  await pressButton(/Value out of range/);
  expect(getTexts(/^Line|\.csv$|^-0/)).toEqual([
    "Line 2",
    "2026/01/26/B01_20260126_1020.csv",
    "-0.02",
  ]);
});

test("an unused code opens a prefilled buoy form", async () => {
  await startApp("/source/source-1", REPLIES);
  await pressButton(/Add buoy/);
  expect(screen.getByLabelText("Buoy code")).toHaveDisplayValue("B07");
});

test("requests a rescan of this source", async () => {
  const { api } = await startApp("/source/source-1");
  await pressButton("Rescan all files");
  expect(api.getRequests("POST /sync")[0].body).toEqual({ sourceId: "source-1", rescan: true });
});
