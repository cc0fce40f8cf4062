import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from '../../services/camera/platform';

const PRODUCT_CODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'datamatrix', 'qr'],
};

interface Props {
  torch: boolean;
  /** Called for every frame that shows a code. */
  onSeen: (code: BarcodeScanningResult) => void;
  onFailed: () => void;
}

export function LiveCamera({ torch, onSeen, onFailed }: Props) {
  // In a browser the camera keeps the first handler that it is given.
  const latestOnSeen = useRef(onSeen);
  useEffect(() => {
    latestOnSeen.current = onSeen;
  });
  useEffect(prepareDecoder, []);

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={PRODUCT_CODES}
      onBarcodeScanned={(code) => latestOnSeen.current(code)}
      onMountError={onFailed}
    />
  );
}
