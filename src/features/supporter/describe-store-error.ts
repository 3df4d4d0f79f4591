import type { TFunction } from 'i18next';

import { CloudError } from '../../cloud/cloud-error';

export function describeStoreError(t: TFunction, error: Error): { title: string; message: string } {
  const code = error instanceof CloudError ? error.code : null;
  switch (code) {
    case 'paymentFailed':
      return { title: t('supporter.paymentFailed'), message: error.message };
    case 'alreadySubscribed':
    case 'freeOfferUsed':
      return { title: t('supporter.thanks'), message: t(`supporter.${code}`) };
    case 'paymentsUnavailable':
      return {
        title: t('supporter.storeUnavailable'),
        message: t('supporter.paidTiersUnavailable'),
      };
    case 'tokenRevoked':
      return { title: t('supporter.storeUnavailable'), message: t('supporter.codeReplaced') };
    default:
      return { title: t('supporter.storeUnavailable'), message: t('supporter.storeUnreachable') };
  }
}
