import { LIMITS } from '../../constants/limits';
import { isFeatureAllowed, type Plan, type PlanFeature } from '../../domain/plan';

export interface PaywallText {
  title: string;
  introduction: string;
}

/** Both stores require the Paywall to state how a subscription renews and how to cancel it. */
export const RENEWAL_NOTICE =
  'Renews automatically each year. Cancel in your app store at least 24 hours before.';

const GENERAL_TEXT: PaywallText = {
  title: 'Do more with Snagwren\u00a0Pro',
  introduction: 'Capture without counting, and send each client or contractor just what they need.',
};

const SUBSCRIBED_TEXT: PaywallText = {
  title: 'You have Snagwren\u00a0Pro',
  introduction: 'Manage or cancel it under Subscriptions in your phone’s app store.',
};

const FEATURE_TEXTS: Record<PlanFeature, PaywallText> = {
  capture: {
    title: 'Keep walking with Snagwren Pro',
    introduction: `You’ve used your ${LIMITS.freeCaptures} free captures. Your draft is safe and will be here when you get back.`,
  },
  reportFilters: {
    title: 'Give each trade its own list',
    introduction: 'With Pro, a report can cover a date range, an area or one owner.',
  },
  reportFormats: {
    title: 'Export to Word and CSV',
    introduction: 'With Pro, you can edit a report in Word or sort its findings in a spreadsheet.',
  },
  reportTemplates: {
    title: 'Set up a report once',
    introduction: 'With Pro, you can save your sections and format, and reuse them on every visit.',
  },
  sync: {
    title: 'Your work on all your devices',
    introduction: 'Pro syncs through your own cloud storage. We never see your data.',
  },
  appLock: {
    title: 'Keep your clients’ sites private',
    introduction: 'With Pro, Snagwren opens only with your face, fingerprint or passcode.',
  },
};

/** Returns the heading that fits why the Paywall opened. `feature` is undefined when it opened from Settings. */
export function getPaywallText(plan: Plan, feature: PlanFeature | undefined): PaywallText {
  if (plan.isPro) return SUBSCRIBED_TEXT;
  return feature === undefined || isFeatureAllowed(plan, feature) ? GENERAL_TEXT : FEATURE_TEXTS[feature];
}
