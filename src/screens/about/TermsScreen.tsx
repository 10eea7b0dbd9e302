import type { ReactElement } from 'react';

import { LIMITS } from '../../constants/limits';
import { PolicyLayout } from './PolicyLayout';

const TERMS_SECTIONS = [
  {
    heading: 'Free and Pro',
    text: `The free plan includes ${LIMITS.freeCaptures} captures, PDF reports of a whole visit, and backups. Snagwren Pro is a yearly subscription that adds unlimited captures, report filters and templates, Word, CSV, sync and App Lock.`,
  },
  {
    heading: 'Payment and renewal',
    text: 'Your app store account is charged the price shown when you confirm the purchase. Pro then renews automatically every year, and is charged in the 24 hours before each year ends.',
  },
  {
    heading: 'Cancelling',
    text: 'Cancel under Subscriptions in your phone’s app store, at least 24 hours before the renewal. Pro lasts until the end of the year you’ve paid for. Removing the app doesn’t cancel it. Your app store handles refunds.',
  },
  {
    heading: 'When Pro ends',
    text: 'You can still read and edit everything, export it as PDF and back it up. Sync pauses and App Lock turns off.',
  },
  {
    heading: 'Your work is yours',
    text: 'You own what you capture. We hold no copy and can’t recover it, so keep a backup. Transcripts and automatic fields can be wrong: check a report before you send it.',
  },
  {
    heading: 'Your app store’s terms',
    text: 'Snagwren is licensed to you under the standard terms of the store you got it from. Nothing here limits your legal rights as a consumer.',
  },
];

export function TermsScreen(): ReactElement {
  return <PolicyLayout title="Terms of use" sections={TERMS_SECTIONS} />;
}
