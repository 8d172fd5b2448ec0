import { findCodeRefusal } from '@rafaga/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestRef } from '../../hooks/common/useLatestRef.js';
import { getRefusalMessage } from '../../hooks/ride-day/getRefusalMessage.js';
import { showToast } from '../../store/toastStore.js';
import { CheckInStep } from './CheckInStep.js';
import { Viewfinder } from './Viewfinder.js';

/** Asks for the camera, and calls `onProof({ code })` with a check-in code of `rideId`. */
export function ScannerStep({
  rideId,
  cameraPermission,
  onProof,
  onCameraError,
  actions,
  children,
}) {
  const { t } = useTranslation('rideDay');
  const { status, requestPermission } = cameraPermission;
  const requestPermissionRef = useLatestRef(requestPermission);

  useEffect(() => {
    requestPermissionRef.current();
  }, [requestPermissionRef]);

  function handleScan(code) {
    const refusal = findCodeRefusal(rideId, code);
    if (refusal) showToast({ message: getRefusalMessage(refusal), tone: 'error' });
    else onProof({ code });
  }

  return (
    <CheckInStep
      visual={
        <Viewfinder isActive={status === 'granted'} onScan={handleScan} onError={onCameraError} />
      }
      title={t('checkIn.scanner.title')}
      message={t('checkIn.scanner.message')}
      actions={actions}
    >
      {children}
    </CheckInStep>
  );
}
