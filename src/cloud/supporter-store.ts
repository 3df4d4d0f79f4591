export const SUPPORTER_TIERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL'] as const;

export type SupporterTier = (typeof SUPPORTER_TIERS)[number];

export interface TierPrice {
  tier: SupporterTier;
  /** For one month, as in 0.99. */
  amount: number;
  /** An upper-case ISO 4217 code. */
  currency: string;
}

export interface Subscription {
  tier: SupporterTier;
  /** `ending` is cancelled but paid up; `pastDue` awaits a renewal payment that failed. */
  state: 'freeOffer' | 'renewing' | 'ending' | 'pastDue';
  /** Epoch milliseconds of the renewal or the end. */
  periodEndsAt: number;
}

export interface SupporterStatus {
  subscription: Subscription | null;
  isFreeOfferAvailable: boolean;
  /** The store's explanation of a purchase that just failed, or of an overdue renewal. */
  paymentFailureMessage: string | null;
}

export interface StorePageOptions {
  language: 'de' | 'en';
  /** Where the store's page sends the user afterwards. */
  returnTo: 'phoneApp' | 'browserApp';
}

/** The URL of a page for the user to complete, or null if the store finished without one. */
export type StorePageUrl = string | null;

/** Sells supporter subscriptions. Only `getStatus` says whether a purchase succeeded. */
export interface SupporterStore {
  /** In tier order; empty if paid tiers are unavailable. */
  listPrices(): Promise<TierPrice[]>;
  getStatus(token: string): Promise<SupporterStatus>;
  /** Grants one month of XXS, once for each household. */
  claimFreeOffer(token: string): Promise<void>;
  startPurchase(
    token: string,
    tier: SupporterTier,
    options: StorePageOptions,
  ): Promise<StorePageUrl>;
  /** Starts changing or cancelling a paid subscription. */
  startManagement(token: string, options: StorePageOptions): Promise<StorePageUrl>;
  /**
   * Moves the subscription of `token` to the household of `targetToken`. If both households pay,
   * the moved subscription stops renewing. Safe to repeat.
   */
  transferSubscription(token: string, targetToken: string): Promise<void>;
}
