import { expect, test } from "@playwright/test";
import { getEngineStates } from "./api";

/** Skips the rest of the test while a stand-in is in use, or fails it when `REQUIRE_REAL_MODELS` is true. */
export async function requireRealModels(): Promise<void> {
  const names = Object.values(await getEngineStates()).map(({ name }) => name);
  const standInNames = names.filter((name) => name.startsWith("stand-in"));
  if (process.env.REQUIRE_REAL_MODELS === "true") expect(standInNames).toEqual([]);
  test.skip(
    standInNames.length > 0,
    `Quality assertions need real models, found: ${standInNames.join("; ")}`,
  );
}
