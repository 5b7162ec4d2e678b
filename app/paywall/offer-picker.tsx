import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { ChoiceRow } from "@/packages/components/choice-row";
import { Notice } from "@/packages/components/notice";
import { QueryFallback } from "@/packages/components/query-fallback";
import { useAuth } from "@/packages/hooks/use-auth";
import { useOffers } from "@/packages/hooks/use-billing";
import { useMessages } from "@/packages/hooks/use-messages";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { planCatalogue } from "@/packages/lib/i18n/plan";
import type { Checkout } from "./use-checkout";

export function OfferPicker({ checkout }: { checkout: Checkout }): ReactElement {
  const messages = useMessages(planCatalogue);
  const errorMessages = useMessages(errorCatalogue);
  const { status } = useAuth();
  const query = useOffers();
  const [selectedId, setSelectedId] = useState<string>();
  if (!query.data) return <QueryFallback query={query} />;

  const offers = query.data;
  const selectedOffer = offers.find(({ productId }) => productId === selectedId) ?? offers[0];
  if (!selectedOffer)
    return <Notice message={errorMessages.billing_unavailable} testID="purchases-unavailable" />;
  return (
    <>
      <View role="radiogroup" aria-label={messages.billingPeriod} className="gap-2">
        {offers.map((offer) => (
          <ChoiceRow
            key={offer.productId}
            label={messages.periods[offer.period]}
            description={messages.prices[offer.period](offer.localizedPrice)}
            testID={`offer-${offer.period}`}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedId(offer.productId)}
          />
        ))}
      </View>
      <Button
        label={status === "signed_in" ? messages.subscribe : messages.signInAndSubscribe}
        testID="subscribe"
        isLoading={checkout.runningType === "purchase"}
        isDisabled={checkout.runningType === "restore"}
        onPress={() => checkout.submitRequest({ type: "purchase", productId: selectedOffer.productId })}
      />
    </>
  );
}
