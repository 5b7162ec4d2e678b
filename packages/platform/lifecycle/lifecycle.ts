import { AppState } from "react-native";
import type { Lifecycle } from "./types";

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is `inactive` under a permission prompt or Control Centre, where capture continues.
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
