import { act, fireEvent, render, screen } from "@testing-library/react-native";
import GoogleMapCanvas from "@/services/native/GoogleMapCanvas";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));

const POSITION = { lat: 37.86, lon: -76.14 };

function renderMap(props) {
  render(
    <GoogleMapCanvas
      initialCamera={{ ...POSITION, zoom: 9 }}
      markers={[{ key: "B01", position: POSITION, label: "Smith Point" }]}
      lines={[{ positions: [POSITION], color: "blue", width: 3 }]}
      colors={{ land: "gray", water: "navy", label: "white" }}
      isInteractive
      {...props}
    />,
  );
  return screen.UNSAFE_getByType("MapView");
}

test("uses Google's north-up map", () => {
  expect(renderMap().props).toMatchObject({
    provider: "google",
    rotateEnabled: false,
    initialCamera: { center: { latitude: 37.86, longitude: -76.14 }, zoom: 9 },
  });
});

test("does not enable Google's own location layer", () => {
  expect(renderMap().props.showsUserLocation).toBeUndefined();
});

test("colors the water from the theme", () => {
  expect(renderMap().props.customMapStyle.at(-1)).toMatchObject({
    featureType: "water",
    stylers: [{ color: "navy" }],
  });
});

test("shows satellite imagery with labels", () => {
  expect(renderMap({ isSatellite: true }).props.mapType).toBe("hybrid");
});

test("passes a line's coordinates and stroke", () => {
  renderMap();
  expect(screen.UNSAFE_getByType("Polyline").props).toMatchObject({
    coordinates: [{ latitude: 37.86, longitude: -76.14 }],
    strokeColor: "blue",
    strokeWidth: 3,
  });
});

test("stops tracking a marker's view once it is drawn", () => {
  renderMap();
  act(() => jest.advanceTimersByTime(500));
  expect(screen.UNSAFE_getByType("Marker").props.tracksViewChanges).toBe(false);
});

test("reports a region across the antimeridian with a positive width", () => {
  const onMoveEnd = jest.fn();
  const region = { latitude: 0, longitude: 179, latitudeDelta: 8, longitudeDelta: -356 };
  fireEvent(renderMap({ onMoveEnd }), "regionChangeComplete", region);
  expect(onMoveEnd).toHaveBeenCalledWith({ west: 177, east: 181, south: -4, north: 4 });
});

test("a marker press is not a map press", () => {
  const onPress = jest.fn();
  fireEvent(renderMap({ onPress }), "press", { nativeEvent: { action: "marker-press" } });
  expect(onPress).not.toHaveBeenCalled();
});
