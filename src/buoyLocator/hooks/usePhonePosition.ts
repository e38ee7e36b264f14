import { useEffect, useState } from "react";
import { useServices } from "@/services/context";
import type { Position } from "@/services/mapTypes";

export type LocationAccess = "notRequested" | "granted" | "unavailable";

/** Follows the phone's position while mounted. Prompts only through `requestAccess`. */
export function usePhonePosition() {
  const { location } = useServices();
  const [access, setAccess] = useState<LocationAccess>("notRequested");
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    location.hasPermission().then((isGranted) => isGranted && setAccess("granted"));
  }, [location]);

  useEffect(() => {
    if (access !== "granted") return;
    const watch = location.watchPosition(setPosition).catch(() => setAccess("unavailable"));
    return () => {
      watch.then((subscription) => subscription?.remove());
    };
  }, [location, access]);

  async function requestAccess() {
    setAccess((await location.requestPermission()) ? "granted" : "unavailable");
  }

  return { access, position, requestAccess };
}
