import type { BottomTabNavigationProp, BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";

/** All screens share one tab navigator whose `goBack` follows the history of visits. */
export type RouteParams = {
  Live: { isSplit: boolean } | undefined;
  Records: undefined;
  Settings: undefined;
  SessionDetail: { sessionId: string };
  Paywall: undefined;
  SignIn: undefined;
  Privacy: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = BottomTabScreenProps<RouteParams, Name>;

export function useAppNavigation(): BottomTabNavigationProp<RouteParams> {
  return useNavigation<BottomTabNavigationProp<RouteParams>>();
}
