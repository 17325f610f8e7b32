import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../Banner';

export function RefusalBanner({ message }: { message: string | null }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <Banner tone="error" icon={CircleAlert} title={message} /> : null;
}
