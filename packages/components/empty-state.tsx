import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

interface EmptyStateProps extends PropsWithChildren {
  /** Without an icon, a spinner shows. */
  icon?: IconName;
  title: string;
  message?: string;
  testID: string;
}

/** An empty, loading or error state. `children` are its actions. */
export function EmptyState({ icon, title, message, testID, children }: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} className="grow items-center justify-center gap-3 px-5 py-8">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-primary-tint">
        {icon ? <Icon name={icon} size={40} /> : <Spinner size="large" />}
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="mb-2 text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
