import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PURCHASE_MESSAGES } from '../../components/billing/purchaseMessages';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { colors, radii, spacing } from '../../constants/theme';
import { STORE_UNAVAILABLE_MESSAGE } from '../../domain/billingErrors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProduct } from '../../hooks/useProduct';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { purchasePro, restorePurchases } from '../../services/billing/subscription';

const UNAVAILABLE_NOTICE = { message: STORE_UNAVAILABLE_MESSAGE, tone: 'error' } as const;

export function PurchasePanel({ onSuccess }: { onSuccess: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const product = useProduct();
  const request = useServiceMutation(
    (context, action: 'buy' | 'restore') =>
      action === 'buy' ? purchasePro(context) : restorePurchases(context),
    {
      onSuccess(outcome) {
        if (PURCHASE_MESSAGES[outcome].tone !== 'success') return;
        showToast(PURCHASE_MESSAGES[outcome]);
        onSuccess();
      },
      handleError: () => true,
    },
  );
  const pendingAction = request.isPending ? request.variables : null;
  const isProductUnavailable = product.data === undefined && !product.isFetching;
  const notice =
    isProductUnavailable || request.isError
      ? UNAVAILABLE_NOTICE
      : request.data && PURCHASE_MESSAGES[request.data];
  useAnnouncement(notice?.message);

  function retryProduct(): void {
    request.reset();
    void product.refetch();
  }

  return (
    <>
      {notice && <Banner {...notice} />}
      {isProductUnavailable ? (
        <Button label="Try again" onPress={retryProduct} />
      ) : (
        <>
          <PlanOffer price={product.data?.price} />
          <Button
            label="Buy"
            isLoading={pendingAction === 'buy'}
            disabled={product.data === undefined || pendingAction === 'restore'}
            onPress={() => request.mutate('buy')}
          />
        </>
      )}
      <View style={styles.links}>
        <Button
          label="Restore"
          variant="ghost"
          isLoading={pendingAction === 'restore'}
          disabled={pendingAction === 'buy'}
          onPress={() => request.mutate('restore')}
        />
        <Button
          label="Terms"
          accessibilityLabel="Terms of use"
          variant="ghost"
          onPress={() => navigation.navigate('Terms')}
        />
        <Button label="Privacy" variant="ghost" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  );
}

function PlanOffer({ price }: { price: string | undefined }): ReactElement {
  return (
    <View style={styles.offer}>
      <View style={styles.period}>
        <AppText variant="bodyBold">Yearly</AppText>
        <AppText variant="caption" color="textSecondary">
          Renews until you cancel
        </AppText>
      </View>
      {price === undefined ? (
        <ActivityIndicator aria-label="Loading the price" color={colors.link} />
      ) : (
        <AppText variant="title">{price}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.card,
  },
  period: { flexGrow: 1, flexShrink: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
