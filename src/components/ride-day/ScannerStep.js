import { findCodeRefusal } from '@rafaga/domain';
import * as Haptics from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useLatestRef } from '../../hooks/common/useLatestRef.js';
import { getRefusalMessage } from '../../hooks/ride-day/getRefusalMessage.js';
import { useIsShortScreen } from '../../hooks/common/useIsShortScreen.js';
import { Notice } from '../common/Notice.js';
import { CheckInStep } from './CheckInStep.js';
import { Viewfinder } from './Viewfinder.js';

/**
 * Asks for the camera, and calls `onProof({ code })` with a check-in code of `rideId`.
 * Any other code replaces `notice` with the reason.
 */
export function ScannerStep({ rideId, cameraPermission, notice, actions, onProof, onCameraError }) {
  const { t } = useTranslation('rideDay');
  const isShortScreen = useIsShortScreen();
  const [scanError, setScanError] = useState(null);
  const requestPermissionRef = useLatestRef(cameraPermission.requestPermission);

  useEffect(() => {
    requestPermissionRef.current();
  }, [requestPermissionRef]);

  useEffect(() => {
    if (scanError === null) return;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(scanError);
  }, [scanError]);

  function handleScan(code) {
    const refusal = findCodeRefusal(rideId, code);
    if (refusal) setScanError(getRefusalMessage(refusal));
    else onProof({ code });
  }

  const currentNotice = scanError ? (
    <Notice tone="error" icon={CircleAlert} message={scanError} />
  ) : (
    notice
  );

  return (
    <CheckInStep
      visual={
        <Viewfinder
          isActive={cameraPermission.status === 'granted'}
          onScan={handleScan}
          onError={onCameraError}
        />
      }
      title={t('checkIn.scanner.title')}
      message={isShortScreen && currentNotice ? null : t('checkIn.scanner.message')}
      actions={actions}
    >
      {currentNotice}
    </CheckInStep>
  );
}
