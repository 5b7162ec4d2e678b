import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setImmediate } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { network } from "./network";

vi.mock("expo-network", () => ({
  addNetworkStateListener: vi.fn(() => ({ remove: () => {} })),
  getNetworkStateAsync: vi.fn(),
}));

describe("network", () => {
  it.each([
    [{ isConnected: false }, false],
    [{}, true],
  ])("reports the initial state %j as %s", async (state, expected) => {
    vi.mocked(getNetworkStateAsync).mockResolvedValue(state);
    const listener = vi.fn();
    network.subscribe(listener);
    await setImmediate();
    expect(listener).toHaveBeenCalledExactlyOnceWith(expected);
  });

  it("ignores an initial state that arrives after a change", async () => {
    vi.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
    const listener = vi.fn();
    network.subscribe(listener);
    vi.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
    await setImmediate();
    expect(listener).toHaveBeenCalledExactlyOnceWith(true);
  });
});
