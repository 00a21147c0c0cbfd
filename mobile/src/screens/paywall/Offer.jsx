import { useWindowDimensions } from 'react-native';

import { OfferTerms, PurchaseButton } from './OfferFooter';
import { PaywallHeader } from './PaywallHeader';
import { PlusBenefits } from './PlusBenefits';
import { ProductOption } from './ProductOption';
import { RejectedPurchaseBanner } from '../../components/billing/RejectedPurchaseBanner';
import { ScreenFooter, ScrollArea, Text } from '../../ui';

// Above this scale, fixed terms would leave no room for the options.
const MAX_FONT_SCALE_FOR_FIXED_TERMS = 1.3;

export function Offer({ answerKey, paywall }) {
  const { prices, option, selectOption, purchase, startPurchase, restoration } = paywall;
  const hasFixedTerms = useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_FIXED_TERMS;
  const terms = <OfferTerms option={option} restoration={restoration} />;
  const getOptionProps = (name) => ({
    price: prices[name],
    isChecked: option === name,
    onPress: () => selectOption(name),
  });
  return (
    <>
      <ScrollArea>
        <PaywallHeader answerKey={answerKey} />
        <RejectedPurchaseBanner />
        {prices.key !== null && (
          <ProductOption
            {...getOptionProps('key')}
            title="Just this key"
            subtitle="Pay once. Read it online any time."
          />
        )}
        {prices.subscription !== null && (
          <ProductOption
            {...getOptionProps('subscription')}
            title="Pastwise Plus"
            subtitle="Billed every month"
          >
            <PlusBenefits />
          </ProductOption>
        )}
        {answerKey && prices.key === null && (
          <Text variant="small" align="center">
            This key isn't sold on its own yet.
          </Text>
        )}
        {!hasFixedTerms && terms}
      </ScrollArea>
      <ScreenFooter>
        <PurchaseButton
          option={option}
          price={prices[option]}
          purchase={purchase}
          isDisabled={restoration.isBusy}
          onPress={startPurchase}
        />
        {hasFixedTerms && terms}
      </ScreenFooter>
    </>
  );
}
