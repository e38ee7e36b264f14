import * as Location from "expo-location";
import type { Position } from "@/services/mapTypes";
import type { LocationService } from "@/services/types";

function convertLocation({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

// Lower accuracies rely on cell towers and Wi-Fi, which are out of range at sea.
const accuracy = Location.Accuracy.High;

export const locationService: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  getPosition: async () => convertLocation(await Location.getCurrentPositionAsync({ accuracy })),
  watchPosition: (listener) =>
    Location.watchPositionAsync({ accuracy, distanceInterval: 3, timeInterval: 1000 }, (location) =>
      listener(convertLocation(location)),
    ),
};
