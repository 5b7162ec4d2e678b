import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface CardProps extends PropsWithChildren {
  title?: string;
  testID?: string;
}

export function Card({ title, testID, children }: CardProps): ReactElement {
  return (
    <View testID={testID} className="gap-3 rounded-2xl bg-surface p-4">
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
