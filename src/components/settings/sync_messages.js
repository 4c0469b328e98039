import {formatShortDate, formatTime, toCalendarDate} from '../../utils/dates';

export const PROVIDER_NAMES = {iCloud: 'iCloud', googleDrive: 'Google Drive'};

export const STATUS_LABELS = {
  off: 'Off',
  idle: 'Up to date',
  syncing: 'Syncing…',
  unavailable: 'Paused. Your writing is safe on this device.',
  error: 'Not up to date. Your writing is safe on this device.',
};

const RETRY_ACTION = {label: 'Try again', name: 'syncNow'};

const PROVIDER_PROBLEMS = {
  iCloud: {
    signedOut: {
      title: 'You’re not signed in to iCloud',
      nextStep:
        'Open the Settings app, sign in, and allow Dayleaf to use iCloud.',
    },
    unavailable: {
      title: 'iCloud is restricted on this device',
      nextStep: 'Check Screen Time, or ask whoever manages this device.',
    },
  },
  googleDrive: {
    signedOut: {
      title: 'You’re not signed in to Google Drive',
      nextStep: 'Sign in and let Dayleaf keep its own data in your Drive.',
      action: {label: 'Sign in', name: 'signIn'},
    },
    unavailable: {
      title: 'Google Drive isn’t available on this device',
      nextStep: 'Install or update Google Play services.',
    },
  },
};

function listCommonProblems(providerName) {
  return {
    quotaExceeded: {
      title: `Your ${providerName} storage is full`,
      nextStep: 'Free up some space there, and sync will carry on.',
    },
    accountChanged: {
      title: `Your ${providerName} account has changed`,
      nextStep:
        'Nothing has been sent to the new account. Switch back, or choose to use it.',
      action: {
        label: 'Use this account',
        name: 'acceptAccount',
        confirmation: {
          title: 'Sync with this account?',
          message: `The whole journal on this device will be uploaded to this ${providerName} account and combined with any journal already there. Only go on if the account is yours.`,
          confirmLabel: 'Upload my journal',
        },
      },
    },
    storeErased: {
      title: `Dayleaf’s data was removed from ${providerName}`,
      nextStep: 'Upload your journal again, or turn sync off.',
      action: {
        label: 'Upload again',
        name: 'acceptAccount',
        confirmation: {
          title: 'Upload your journal again?',
          message: `The whole journal on this device will be uploaded to ${providerName}.`,
          confirmLabel: 'Upload my journal',
        },
      },
    },
    newerVersion: {
      title: 'Another device has a newer Dayleaf',
      nextStep: 'Update Dayleaf here to see what was written there.',
    },
    damagedObject: {
      title: `Part of your journal in ${providerName} is damaged`,
      nextStep:
        'Nothing on this device was replaced, but a page may be missing or out of date here.',
      action: {
        label: 'Repair',
        name: 'repairCloud',
        confirmation: {
          title: `Repair your journal in ${providerName}?`,
          message: `The damaged copies will be removed from ${providerName}, and your devices will upload theirs the next time they sync. Nothing is removed from any device.`,
          confirmLabel: 'Replace damaged copies',
        },
      },
    },
    invalidRecord: {
      title: 'Part of your journal couldn’t be synced',
      nextStep:
        'It’s still on this device, and everything else is up to date. Look for an update to Dayleaf.',
    },
    network: {
      title: `${providerName} can’t be reached`,
      nextStep: 'Check your connection. Dayleaf will keep trying.',
    },
    rateLimited: {
      title: `${providerName} is busy`,
      nextStep: 'Dayleaf will try again shortly.',
    },
    unknown: {
      title: 'Sync couldn’t finish',
      nextStep:
        'Dayleaf will keep trying. If this goes on, check that this device has free space.',
    },
  };
}

/**
 * Returns `{title, nextStep, action}` for the sync store's `problem`. `action.name`
 * is an action of that store, and `action.confirmation` a question to ask first.
 */
export function describeProblem(problem, provider) {
  const problems = {
    ...listCommonProblems(PROVIDER_NAMES[provider]),
    ...PROVIDER_PROBLEMS[provider],
  };
  return {action: RETRY_ACTION, ...(problems[problem] ?? problems.unknown)};
}

export function describeLastSync(lastSyncAt, today) {
  if (lastSyncAt === null) {
    return 'Not synced yet';
  }
  const date = toCalendarDate(lastSyncAt);
  const day = date === today ? 'today' : formatShortDate(date, today);
  return `Last synced ${day} at ${formatTime(lastSyncAt)}`;
}
