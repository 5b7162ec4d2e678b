import type { ReactElement } from "react";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { useSetting } from "@/packages/hooks/use-settings";
import type { RouteProps } from "../routes";
import { SingleView } from "./single-view";
import { SplitView } from "./split-view";

export function LiveScreen({ navigation, route }: RouteProps<"Live">): ReactElement {
  const { live } = useRuntime();
  const [splitDefault] = useSetting("splitDefault");
  const isSplit = route.params?.isSplit;
  const LiveView = isSplit ? SplitView : SingleView;

  function handleStart(): void {
    if (splitDefault) navigation.setParams({ isSplit: true });
    void live.startSession();
  }

  return <LiveView onStart={handleStart} onToggleSplit={() => navigation.setParams({ isSplit: !isSplit })} />;
}
