import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { Card } from "@/packages/components/card";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Notice } from "@/packages/components/notice";
import { Text } from "@/packages/components/text";
import { TextField } from "@/packages/components/text-field";
import { normalizeInviteCode, type Account } from "@/packages/contract";
import { useRedeemInvite } from "@/packages/hooks/use-account";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { getErrorCode } from "@/packages/lib/api/request-error";
import { accountCatalogue } from "@/packages/lib/i18n/account";
import { errorCatalogue } from "@/packages/lib/i18n/errors";

function RedeemForm({ account }: { account: Account }): ReactElement {
  const messages = useMessages(accountCatalogue);
  const errorMessages = useMessages(errorCatalogue);
  const redemption = useRedeemInvite(account);
  const [code, setCode] = useState("");
  const isEmpty = normalizeInviteCode(code) === "";

  function submitCode(): void {
    if (!isEmpty && !redemption.isPending) redemption.mutate(code, { onSuccess: () => setCode("") });
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (!redemption.isPending) redemption.reset();
  }

  return (
    <>
      <TextField
        label={messages.friendCode}
        testID="invite-input"
        value={code}
        error={redemption.error ? errorMessages[getErrorCode(redemption.error)] : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button
        label={messages.redeem}
        testID="invite-redeem"
        isDisabled={isEmpty}
        isLoading={redemption.isPending}
        onPress={submitCode}
      />
      {redemption.isSuccess && (
        <Notice tone="success" icon="check-circle" message={messages.redeemed} testID="invite-success" />
      )}
      {!redemption.isSuccess && account.redeemedCode !== null && (
        <Text variant="detail" tone="muted">
          {messages.alreadyRedeemed(account.redeemedCode)}
        </Text>
      )}
    </>
  );
}

export function InviteCard({ account, inviteCode }: { account: Account; inviteCode: string }): ReactElement {
  const { sharing } = useRuntime().services;
  const messages = useMessages(accountCatalogue);
  const { mutate: shareCode, error } = useMutation({
    mutationFn: () =>
      sharing.shareText({ title: messages.inviteTitle, text: messages.inviteText(inviteCode) }),
  });

  return (
    <Card title={messages.invite} testID="invite-card">
      <Text tone="muted">{messages.inviteBenefit}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="detail" tone="muted">
            {messages.myCode}
          </Text>
          <Text variant="heading" selectable testID="invite-code">
            {inviteCode}
          </Text>
        </View>
        <Button
          variant="secondary"
          icon="share"
          label={messages.share}
          testID="invite-share"
          onPress={shareCode}
        />
      </View>
      <ErrorNotice error={error} testID="invite-share-error" />
      <RedeemForm account={account} />
    </Card>
  );
}
