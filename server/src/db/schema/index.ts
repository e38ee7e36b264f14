export * from "./alerts";
export * from "./annotations";
export * from "./buoys";
export * from "./imports";
export * from "./readings";
export * from "./settings";
export * from "./sources";
