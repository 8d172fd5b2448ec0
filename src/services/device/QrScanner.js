import { CameraView } from 'expo-camera';
import { useDistinctScans } from './useDistinctScans.js';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Holds the camera while mounted, so a screen unmounts it when it loses focus. */
export function QrScanner({ onScan, onError, style }) {
  const handleScan = useDistinctScans(onScan);

  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => handleScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
      style={style}
    />
  );
}
