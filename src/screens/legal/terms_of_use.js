import {DAY_MS} from '../../utils/dates';
import {GRACE_PERIOD_MS} from '../../utils/entitlement';

const GRACE_DAY_COUNT = GRACE_PERIOD_MS / DAY_MS;

export const TERMS_OF_USE = {
  title: 'Terms of use',
  summary:
    'The journal is free, and what you write is yours. Dayleaf Plus is an optional subscription for the daily prompts.',
  sections: [
    {
      heading: 'Your writing',
      paragraphs: [
        'You own everything you write in Dayleaf. We claim no rights to it and hold no copy, so we cannot recover it if your device is lost. Turn on sync or make backups to keep it safe.',
      ],
    },
    {
      heading: 'Dayleaf Plus',
      paragraphs: [
        'Plus lets you start responses to Guided and Yesterday prompts. It is sold by the month or by the year, at the price shown before you buy, and is charged to your store account.',
        'It renews automatically unless you cancel at least 24 hours before the current period ends. It works on devices that are signed in to the same store account.',
        `If the store can’t be reached, Plus keeps working until ${GRACE_DAY_COUNT} days after the end of the last period it confirmed.`,
      ],
    },
    {
      heading: 'Cancelling and refunds',
      paragraphs: [
        'Cancel at any time in your store account; Settings links to it. Removing the app does not cancel a subscription. You keep Plus until the end of the period you paid for.',
        'Refunds are handled by the store, and a refund ends Plus.',
        'When Plus ends, you can still read, edit and export every response you have written.',
      ],
    },
    {
      heading: 'Prompts and stories',
      paragraphs: [
        'A day’s prompts need a connection the first time you open them. Some days have fewer prompts than usual, or none.',
        'Yesterday’s stories belong to their publishers and appear under the licence named with each one. Prompts are invitations to write, not medical or professional advice.',
      ],
    },
    {
      heading: 'The app',
      paragraphs: [
        'Dayleaf is licensed to you under the standard terms of the store you got it from. As far as the law allows, it is provided as it is. Nothing here limits your rights as a consumer.',
        'For questions, use the support link on Dayleaf’s store page.',
      ],
    },
  ],
};
