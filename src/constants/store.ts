import type { PurchasablePlan } from '../types/entitlement';

/** Equals `android.package` in app.json. */
export const ANDROID_PACKAGE = 'app.uncrick.mobile';

/** The same ids are registered in App Store Connect and in Google Play Console. */
export const PRODUCT_IDS: Record<PurchasablePlan, string> = {
  weekly: 'app.uncrick.mobile.weekly',
  yearly: 'app.uncrick.mobile.yearly',
  lifetime: 'app.uncrick.mobile.lifetime',
};
