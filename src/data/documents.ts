export type DocumentId = 'privacy' | 'terms' | 'safety';

interface Document {
  title: string;
  sections: { heading: string; text: string }[];
}

export const DOCUMENTS: Record<DocumentId, Document> = {
  privacy: {
    title: 'Privacy statement',
    sections: [
      {
        heading: 'We collect nothing',
        text: 'Uncrick has no account, no ads, no analytics and no crash uploads. It sends nothing about you to us or to anyone else.',
      },
      {
        heading: 'What stays on your phone',
        text: 'Your sessions, routines, streak and settings are stored only on this phone. They are left out of cloud backups, so deleting the app deletes them.',
      },
      {
        heading: 'Purchases',
        text: 'Your app store handles payment under its own privacy policy. Uncrick learns which plan you own, and never sees your name or payment details.',
      },
      {
        heading: 'Reminder and voice',
        text: "The reminder is scheduled on your phone. Spoken guidance uses your phone's own voice, which may work online. It reads Uncrick's instructions only, never anything you typed.",
      },
      {
        heading: 'Erasing your data',
        text: 'Erase all data, in Settings, removes your sessions, routines, streak and settings. Your purchase stays.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your plan',
        text: 'Uncrick needs a purchase: a weekly subscription, a yearly subscription or a one-time lifetime plan. Each unlocks the whole app for your personal use.',
      },
      {
        heading: 'Renewal',
        text: 'Your store account is charged when you confirm. A subscription renews automatically at the price shown by your store, unless you cancel at least 24 hours before the period ends.',
      },
      {
        heading: 'Canceling and refunds',
        text: "Cancel in your store account's subscription settings; deleting the app does not cancel. You keep access until the paid period ends. Your store handles refunds.",
      },
      {
        heading: 'When a plan ends',
        text: 'Your sessions and routines stay on your phone, and are there again if you come back.',
      },
      {
        heading: 'Not medical advice',
        text: 'Uncrick offers general stretching guidance, provided as is. It does not diagnose or treat any condition. You decide which moves are right for you. These terms do not limit your rights under consumer law.',
      },
    ],
  },
  safety: {
    title: 'Stretching safely',
    sections: [
      {
        heading: 'Go gently',
        text: 'Ease in until you feel a mild pull, and keep breathing normally. Do not bounce or force a stretch.',
      },
      {
        heading: 'Stop if it hurts',
        text: 'Pain, numbness, tingling and dizziness are all signs to stop. You can skip any move.',
      },
      {
        heading: 'Set up your space',
        text: 'Use a chair that cannot roll, and lean only on things that stay put. A mat or rug makes floor moves kinder.',
      },
      {
        heading: 'When to ask first',
        text: 'Uncrick is not medical advice. Check with a clinician after an injury or surgery, during pregnancy, or if you have a condition such as osteoporosis.',
      },
    ],
  },
};
