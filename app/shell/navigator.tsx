import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/packages/components/icon";
import { useAuth } from "@/packages/hooks/use-auth";
import { useIsLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { usePalette } from "@/packages/hooks/use-palette";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { LiveScreen } from "../live/live-screen";
import { PaywallScreen } from "../paywall/paywall-screen";
import { PrivacyScreen } from "../privacy/privacy-screen";
import { RecordsScreen } from "../records/records-screen";
import type { RouteParams } from "../routes";
import { SessionDetailScreen } from "../session-detail/session-detail-screen";
import { SettingsScreen } from "../settings/settings-screen";
import { SignInScreen } from "../sign-in/sign-in-screen";
import { SessionBar } from "./session-bar";
import { SessionOutcome } from "./session-outcome";

const Tab = createBottomTabNavigator<RouteParams>();

const TAB_BAR_HEIGHT = 58;
const HIDDEN_TAB_OPTIONS: BottomTabNavigationOptions = {
  tabBarButton: () => null,
  tabBarItemStyle: { display: "none" },
};

function createTabOptions(title: string, icon: IconName, testID: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: testID,
    tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? "primary" : "muted"} />,
  };
}

function TabBar(props: BottomTabBarProps): ReactElement {
  const { navigation, state, insets } = props;
  const route = state.routes[state.index];
  const isLive = useIsLive();
  const isExpired = useAuth().status === "expired";
  useEffect(() => {
    if (isExpired) navigation.navigate("SignIn");
  }, [isExpired, navigation]);
  // A running split view needs the whole screen.
  if (isLive && (route?.params as RouteParams["Live"])?.isSplit)
    return <View className="bg-background" style={{ height: insets.bottom }} />;
  return (
    <View role="navigation">
      {route?.name !== "Live" && <SessionBar />}
      <BottomTabBar {...props} />
    </View>
  );
}

export function Navigator(): ReactElement {
  const messages = useMessages(commonCatalogue);
  const { primary, muted, background, border, foreground, error } = usePalette();
  const colors = { primary, background, border, card: background, text: foreground, notification: error };
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors }} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: muted,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: { fontSize: 13, lineHeight: 18 },
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
        }}
      >
        <Tab.Screen
          name="Live"
          component={LiveScreen}
          options={createTabOptions(messages.live, "mic", "tab-live")}
        />
        <Tab.Screen
          name="Records"
          component={RecordsScreen}
          options={createTabOptions(messages.records, "article", "tab-records")}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={createTabOptions(messages.settings, "settings", "tab-settings")}
        />
        <Tab.Group screenOptions={HIDDEN_TAB_OPTIONS}>
          <Tab.Screen name="SessionDetail">
            {/* A hidden screen stays mounted, so the key separates one record's state from the next. */}
            {(props) => <SessionDetailScreen key={props.route.params.sessionId} {...props} />}
          </Tab.Screen>
          <Tab.Screen name="Paywall" component={PaywallScreen} />
          <Tab.Screen name="SignIn" component={SignInScreen} />
          <Tab.Screen name="Privacy" component={PrivacyScreen} />
        </Tab.Group>
      </Tab.Navigator>
      <SessionOutcome />
    </NavigationContainer>
  );
}
