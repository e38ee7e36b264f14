export { default as ErrorBoundary } from "@/navigation/CrashScreen";
export { default } from "@/navigation/RootStack";

/** A screen that is opened from a link gets the tabs below it. */
export const unstable_settings = { anchor: "(tabs)" };
