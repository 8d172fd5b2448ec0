import { START_RADIUS_METERS } from '@rafaga/domain';
import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueAction } from '../../hooks/common/useEnqueueAction.js';
import { usePermission } from '../../hooks/common/usePermission.js';
import { useServices } from '../../hooks/common/useServices.js';
import { getRefusalMessage, isResolvedInSettings } from '../../hooks/ride-day/getRefusalMessage.js';
import { usePositionProof } from '../../hooks/ride-day/usePositionProof.js';
import { Button } from '../common/Button.js';
import { Notice } from '../common/Notice.js';
import { CheckInStep } from './CheckInStep.js';
import { ScannerStep } from './ScannerStep.js';

/** Captures proof of presence and queues the check-in: by location first, then by QR code. */
export function CheckInCapture({ ride }) {
  const { t } = useTranslation('rideDay');
  const { system, crashReporter } = useServices();
  const enqueueAction = useEnqueueAction();
  const submitProof = (proof) =>
    enqueueAction({ type: 'checkIn', rideId: ride.id, rideStartsAt: ride.startsAt, proof });
  const { failure, locate } = usePositionProof(ride, submitProof);
  const cameraPermission = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isScannerChosen, setIsScannerChosen] = useState(false);

  const canScan = cameraPermission.status !== 'denied' && !hasCameraFailed;
  const isLocationDenied = failure?.reason === 'location-denied';
  const settingsAction = { label: t('actions.openSettings'), onPress: () => system.openSettings() };
  const locateAction = {
    label: t('checkIn.tryLocation'),
    icon: LocateFixed,
    onPress: retryLocation,
  };

  function retryLocation() {
    setIsScannerChosen(false);
    locate();
  }

  function handleCameraError(error) {
    crashReporter.recordError(error);
    setHasCameraFailed(true);
  }

  if (canScan && (failure || isScannerChosen)) {
    return (
      <ScannerStep
        rideId={ride.id}
        cameraPermission={cameraPermission}
        onProof={submitProof}
        onCameraError={handleCameraError}
        actions={<Button variant="tonal" {...(isLocationDenied ? settingsAction : locateAction)} />}
        notice={
          failure && (
            <Notice
              tone="warning"
              icon={MapPinOff}
              message={getRefusalMessage(failure)}
              action={isResolvedInSettings(failure) && !isLocationDenied ? settingsAction : null}
            />
          )
        }
      />
    );
  }

  if (isLocationDenied) {
    return (
      <CheckInStep
        icon={MapPinOff}
        tone="warning"
        title={t('checkIn.noMethod.title')}
        message={t(hasCameraFailed ? 'checkIn.noMethod.cameraFailed' : 'checkIn.noMethod.message')}
        actions={<Button {...settingsAction} />}
      />
    );
  }

  if (failure) {
    return (
      <CheckInStep
        icon={MapPinOff}
        tone="warning"
        title={t('checkIn.locationOnly.title')}
        message={getRefusalMessage(failure)}
        actions={<Button {...locateAction} />}
      >
        <Notice
          icon={CameraOff}
          message={t(
            hasCameraFailed
              ? 'checkIn.locationOnly.cameraFailed'
              : 'checkIn.locationOnly.cameraDenied',
          )}
          action={settingsAction}
        />
      </CheckInStep>
    );
  }

  return (
    <CheckInStep
      icon={MapPin}
      isBusy
      title={t('checkIn.locating.title')}
      message={t('checkIn.locating.message', {
        radius: START_RADIUS_METERS,
        startLabel: ride.startLabel,
      })}
      actions={
        canScan && (
          <Button
            variant="tonal"
            icon={ScanQrCode}
            label={t('checkIn.scanInstead')}
            onPress={() => setIsScannerChosen(true)}
          />
        )
      }
    />
  );
}
