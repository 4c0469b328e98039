import {Platform} from 'react-native';
import {RETENTION_DAYS} from '../../utils/retention';

// App Review refuses an app that names another mobile platform.
const {company, cloudName, deviceBackup, recognition} = Platform.select({
  android: {
    company: 'Google',
    cloudName: 'Google Drive',
    deviceBackup:
      'Your journal is left out of Google’s cloud backup of this device, but moves with a direct transfer to a new one.',
    recognition:
      'If you agree first, Google’s ML Kit reads your handwriting on this device so that you can search it. ML Kit downloads a language model and sends Google usage figures, including your device model, your language and an identifier for the installation. It does not send your handwriting.',
  },
  default: {
    company: 'Apple',
    cloudName: 'iCloud',
    deviceBackup:
      'If you back up this device to iCloud or a computer, that backup includes your journal.',
    recognition:
      'Your handwriting is read on this device so that you can search it. Nothing is sent anywhere to do so.',
  },
});

export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary:
    'We can’t read your journal, and we collect nothing about you. Dayleaf has no accounts, analytics or adverts.',
  sections: [
    {
      heading: 'Your journal',
      paragraphs: [
        'Your pages, titles, folders and settings are stored on this device. They leave it when you turn on sync, export or make a backup, and they never come to us.',
        deviceBackup,
      ],
    },
    {
      heading: 'Daily prompts',
      paragraphs: [
        'To show a day’s prompts, Dayleaf asks our server for Guided or Yesterday and the date. It sends no writing, name, cookie or identifier, and it does not say which prompts you answer.',
        'Like any server, ours sees your network address in order to reply. It does not record it.',
        'A story’s link opens the publisher’s site in your browser, where their privacy policy applies.',
      ],
    },
    {
      heading: 'Cloud sync',
      paragraphs: [
        `Sync is off until you turn it on. It copies your journal to private storage in your own ${cloudName} account, which we cannot see. ${company} holds that copy under its own terms; Dayleaf adds no further encryption.`,
      ],
    },
    {
      heading: 'Handwriting and dictation',
      paragraphs: [
        recognition,
        'Dictation belongs to your keyboard and follows its privacy settings.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        `${company} handles payment, under its own privacy policy. Dayleaf asks the store whether you are subscribed and keeps the answer on this device. We never see your payment details.`,
      ],
    },
    {
      heading: 'Exports, backups and the app lock',
      paragraphs: [
        'Exports and backups are made on this device and go where you send them. They are not encrypted, so keep them somewhere you trust.',
        'The app lock asks your device to recognise you. Dayleaf never sees your face, fingerprint or passcode.',
      ],
    },
    {
      heading: 'Deleting your writing',
      paragraphs: [
        `Deleted entries stay in Trash for ${RETENTION_DAYS} days. “Delete forever” removes one at once, and removes its cloud copy at the next sync. Removing the app deletes the journal on this device, but not copies in your cloud account, exports or backups.`,
      ],
    },
    {
      heading: 'Questions',
      paragraphs: ['Use the support link on Dayleaf’s store page.'],
    },
  ],
};
