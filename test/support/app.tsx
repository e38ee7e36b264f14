import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { RefreshControl } from "react-native";
import AppRoot from "@/AppRoot";
import { FakeApi } from "./fakeApi";
import { createServices } from "./standIns";

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each render can start a request whose result causes the next render.
  for (let count = 0; count < 5; count++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export function flushUpdates() {
  return advanceTime(0);
}

export async function navigateTo(path) {
  act(() => router.navigate(path));
  await flushUpdates();
}

async function mountApp(services, path) {
  render(<AppRoot services={services} />);
  await flushUpdates();
  if (path !== "/") await navigateTo(path);
}

/** Renders the whole app with its real router, the fake API and stand-ins, and opens `path`. */
export async function startApp(path = "/", replies = {}, serviceOverrides = {}) {
  const api = new FakeApi(replies);
  const services = { ...createServices(api), ...serviceOverrides };
  await mountApp(services, path);

  return {
    api,
    services,
    /** Keeps only what the app has stored on the device. */
    async restartApp(nextPath = "/", downtimeMs = 0) {
      await advanceTime(2000);
      await screen.unmountAsync();
      jest.setSystemTime(Date.now() + downtimeMs);
      await mountApp(services, nextPath);
    },
  };
}

export async function fireAndFlush(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await flushUpdates();
}

export function pressButton(name, role = "button") {
  return fireAndFlush(screen.getByRole(role, { name }), "press");
}

export function chooseOption(name) {
  return pressButton(name, "radio");
}

export function setSwitch(label, value) {
  return fireAndFlush(screen.getByLabelText(label), "valueChange", value);
}

export function pickDate(label, localTime) {
  return fireAndFlush(screen.getByLabelText(label), "change", new Date(localTime));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireAndFlush(screen.getByLabelText(label), "changeText", text);
  }
}

export function pullToRefresh() {
  return fireAndFlush(screen.UNSAFE_getByType(RefreshControl), "refresh");
}

export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.children.join(""));
}

export function getLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}
