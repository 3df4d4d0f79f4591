import { CloudError } from '../../src/cloud/cloud-error';
import type { SupporterStore } from '../../src/cloud/supporter-store';
import { isSecureUrl } from '../protocol/secure-url';
import {
  priceListResponseSchema,
  statusResponseSchema,
  storePageResponseSchema,
} from '../protocol/supporters';
import type { ApiClient } from './api-client';

export function createSupporterClient(api: ApiClient): SupporterStore {
  async function fetchPageUrl(path: string, token: string, json: object): Promise<string> {
    const { url } = await api.fetchJson(storePageResponseSchema, {
      method: 'POST',
      path,
      token,
      json,
    });
    if (!isSecureUrl(url)) throw new CloudError('serverError', 'The store page must use HTTPS');
    return url;
  }

  return {
    listPrices: async () =>
      (await api.fetchJson(priceListResponseSchema, { method: 'GET', path: '/store/prices' }))
        .prices,
    getStatus: (token) =>
      api.fetchJson(statusResponseSchema, { method: 'GET', path: '/supporter', token }),
    claimFreeOffer: (token) =>
      api.sendCommand({ method: 'POST', path: '/supporter/free-offer', token }),
    startPurchase: (token, tier, options) =>
      fetchPageUrl('/supporter/checkout', token, { tier, ...options }),
    startManagement: (token, options) => fetchPageUrl('/supporter/portal', token, options),
    transferSubscription: (token, targetToken) =>
      api.sendCommand({
        method: 'POST',
        path: '/supporter/transfer',
        token,
        json: { targetToken },
      }),
  };
}
