import { expect, test } from "vitest";
import { compareFilePaths, parseFileName } from "@/parser/fileName";

test.for([
  ["B01_20260203_1020.csv", "B01"],
  ["b01_20260203_1020.CSV", "B01"],
  ["B01_A_20260203_1020.csv", "B01_A"],
  ["B010_20260203_1020.csv", "B010"],
])("%s belongs to %s", ([fileName, expectedCode]) => {
  expect(parseFileName(fileName).code).toBe(expectedCode);
});

test.for(["B01.csv", "B01_20260203_1020.csv.part", "B 1_20260203_1020.csv"])(
  "%s is not an upload",
  (fileName) => {
    expect(parseFileName(fileName)).toBeNull();
  },
);

test("orders files by the time in their names, whatever their case or directory", () => {
  const earlier = "2026/02/04/b01_20260203_1000.csv";
  const later = "2026/02/03/B01_20260203_1020.csv";
  expect([later, earlier].sort(compareFilePaths)).toEqual([earlier, later]);
});
