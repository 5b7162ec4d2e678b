import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card } from "@/packages/components/card";
import { QueryFallback } from "@/packages/components/query-fallback";
import { useAccount } from "@/packages/hooks/use-account";
import { useMessages } from "@/packages/hooks/use-messages";
import { planCatalogue } from "@/packages/lib/i18n/plan";
import { AccountCard } from "./account-card";
import { DataCard } from "./data-card";
import { InviteCard } from "./invite-card";
import { PlanDetails } from "./plan-details";

export function AccountSections(): ReactElement {
  const messages = useMessages(planCatalogue);
  const query = useAccount(useIsFocused());
  const account = query.data;

  return (
    <>
      <AccountCard />
      <Card title={messages.planAndQuota} testID="plan-card">
        {account ? <PlanDetails account={account} /> : <QueryFallback query={query} />}
      </Card>
      {account?.inviteCode != null && (
        <InviteCard key={account.userId} account={account} inviteCode={account.inviteCode} />
      )}
      <DataCard />
    </>
  );
}
