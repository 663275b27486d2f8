import { getErrorCode } from '@linnet/core/errors';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError, getErrorMessage } from '../../messages/getErrorMessage';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { spacing, typography } from '../../theme/tokens';

function reportPurchaseFailure(error: unknown): void {
  const code = getErrorCode(error);
  // A pending purchase has a lasting notice instead of a toast.
  if (code === 'purchase_pending') return;
  if (code === 'purchase_cancelled') showToast(getErrorMessage(code), { tone: 'info' });
  else showErrorToast(error);
}

function Price({ price }: { price: UseQueryResult<string> }): ReactNode {
  useAnnouncement(price.data);
  if (price.isError) {
    return <Notice icon={CloudOff} tone="error" message={describeError(price.error)} />;
  }
  return (
    <View style={styles.price}>
      {price.isSuccess && <Text variant="hero">{price.data}</Text>}
      <Text variant="secondary" color="textSecondary">
        {price.isSuccess ? 'once. No subscription.' : 'Getting the price from the store…'}
      </Text>
    </View>
  );
}

export function PurchaseControls(): ReactNode {
  const { premium } = useCore();
  const { isPurchasePending } = useStore(premium.store);
  const price = useCoreQuery({ key: ['premiumPrice'], topics: [], load: premium.getPrice });
  const purchase = useMutation({
    mutationFn: premium.buyPremium,
    onSuccess: () => showToast('Premium unlocked. Thank you!'),
    onError: reportPurchaseFailure,
  });
  const restoration = useMutation({
    mutationFn: premium.restorePurchase,
    onSuccess: () => showToast('Premium restored'),
    onError: reportPurchaseFailure,
  });

  return (
    <ScreenFooter>
      {isPurchasePending && (
        <Notice icon={Clock} tone="accent" message={getErrorMessage('purchase_pending')} />
      )}
      <Price price={price} />
      <View>
        {price.isError ? (
          <Button
            label="Retry"
            variant="filled"
            size="large"
            onPress={() => void price.refetch()}
          />
        ) : (
          <Button
            label="Buy Premium"
            variant="filled"
            size="large"
            isBusy={purchase.isPending}
            isDisabled={price.isPending || restoration.isPending}
            onPress={purchase.mutate}
          />
        )}
        <Button
          label="Restore purchase"
          variant="text"
          isBusy={restoration.isPending}
          isDisabled={purchase.isPending}
          onPress={restoration.mutate}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  price: {
    minHeight: typography.hero.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
