import { router } from "expo-router";

/** A screen that was opened from a link can be the only one in the stack. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
