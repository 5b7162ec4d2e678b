import { useState, type ReactElement } from "react";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { useSetting } from "@/packages/hooks/use-settings";
import { SingleView } from "./single-view";
import { SplitView } from "./split-view";

export function LiveScreen(): ReactElement {
  const { live } = useRuntime();
  const [splitDefault] = useSetting("splitDefault");
  const [isSplit, setIsSplit] = useState(false);
  const LiveView = isSplit ? SplitView : SingleView;

  function handleStart(): void {
    if (splitDefault) setIsSplit(true);
    void live.startSession();
  }

  return <LiveView onStart={handleStart} onToggleSplit={() => setIsSplit(!isSplit)} />;
}
