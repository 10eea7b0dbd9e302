import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { PURCHASE_MESSAGES } from '../../components/billing/purchaseMessages';
import { Row } from '../../components/ui/Row';
import { STORE_UNAVAILABLE_MESSAGE } from '../../domain/billingErrors';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { restorePurchases } from '../../services/billing/subscription';

export function RestorePurchasesRow(): ReactElement {
  const { showToast } = useToast();
  const restore = useServiceMutation(restorePurchases, {
    onSuccess: (outcome) => showToast(PURCHASE_MESSAGES[outcome]),
    errorMessage: STORE_UNAVAILABLE_MESSAGE,
  });
  return (
    <Row
      icon={RotateCcw}
      label="Restore purchases"
      isLoading={restore.isPending}
      onPress={() => restore.mutate()}
    />
  );
}
