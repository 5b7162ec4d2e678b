import { AppState } from "react-native";
import { expect, it, vi } from "vitest";
import { lifecycle } from "./lifecycle";

vi.mock("react-native", () => ({ AppState: { addEventListener: vi.fn() } }));

it("reports the background, but not the inactive state of an iOS prompt", () => {
  const listener = vi.fn();
  lifecycle.subscribe(listener);
  const [, emitState] = vi.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of ["inactive", "background", "active"] as const) emitState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
