import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../controls/banner';

/** By the outcomes of the Subscription store's `buy` and `restore`. */
export const OUTCOME_MESSAGES = {
  cancelled: {
    icon: Info,
    message: 'The purchase was cancelled. You haven’t been charged.',
  },
  pending: {
    icon: Hourglass,
    message:
      'Your purchase is waiting for approval. Prompts unlock as soon as it goes through.',
  },
  nothingToRestore: {
    icon: Info,
    message: 'No active subscription was found for this store account.',
  },
  restored: {icon: Info, message: 'Your subscription is restored.'},
  refused: {
    icon: CircleAlert,
    message:
      'The store couldn’t complete that. Check your store account and payment method, then try again.',
    isError: true,
  },
  unreachable: {
    icon: CloudOff,
    message: 'The store can’t be reached. Check your connection and try again.',
    isError: true,
  },
};

export function OutcomeBanner({outcome}) {
  const banner = OUTCOME_MESSAGES[outcome];
  // VoiceOver has no live regions.
  useEffect(() => {
    if (banner) {
      AccessibilityInfo.announceForAccessibility(banner.message);
    }
  }, [banner]);
  return banner ? <Banner {...banner} /> : null;
}
