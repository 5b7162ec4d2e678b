import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { Card } from "@/packages/components/card";
import { IconButton } from "@/packages/components/icon-button";
import { Text } from "@/packages/components/text";
import { TextField } from "@/packages/components/text-field";
import { MAX_SUMMARY_ITEMS, MAX_TEXT_LENGTH, type SummaryContent } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { summaryCatalogue } from "@/packages/lib/i18n/summary";

interface SummaryListProps {
  listName: keyof SummaryContent;
  items: string[];
  onChange(items: string[]): void;
}

export function SummaryList({ listName, items, onChange }: SummaryListProps): ReactElement {
  const messages = useMessages(summaryCatalogue);
  const title = messages.lists[listName];
  const [addedIndex, setAddedIndex] = useState<number>();

  function addItem(): void {
    setAddedIndex(items.length);
    onChange([...items, ""]);
  }

  return (
    <Card title={title} testID={`summary-${listName}`}>
      {items.length === 0 && <Text tone="muted">{messages.emptyList}</Text>}
      {items.map((item, itemIndex) => {
        const label = messages.item(title, itemIndex + 1);
        return (
          <View key={itemIndex} className="-mr-3 flex-row items-start">
            <TextField
              label={label}
              isLabelHidden
              testID="summary-item"
              value={item}
              multiline
              scrollEnabled={false}
              maxLength={MAX_TEXT_LENGTH}
              autoFocus={itemIndex === addedIndex}
              onChangeText={(text) =>
                onChange(items.map((other, index) => (index === itemIndex ? text : other)))
              }
              className="flex-1 web:[&_textarea]:[field-sizing:content]"
            />
            <IconButton
              icon="remove-circle-outline"
              tone="muted"
              label={messages.removeItem(label)}
              testID="summary-remove"
              onPress={() => onChange(items.filter((_, index) => index !== itemIndex))}
            />
          </View>
        );
      })}
      <Button
        variant="plain"
        icon="add"
        label={messages.addItem[listName]}
        testID="summary-add"
        isDisabled={items.length >= MAX_SUMMARY_ITEMS}
        onPress={addItem}
        className="-my-2 -ml-4 self-start"
      />
    </Card>
  );
}
