import { useEffect, useEffectEvent, useRef } from 'react';
import { drawBarcodeScene } from './capture/barcodeScene';
import SceneView from './capture/SceneView';
import { getSimulation } from './simulation';

const CODE = '5012345678900';
const SCAN_DELAY_MS = 1500;
const SIZE = { width: 900, height: 1200 };

/** Reads a drawn label after a moment, unless the simulation has `isBarcodeUnreadable`. */
const ScannerView = ({ onScan, ...props }) => {
  const canvasRef = useRef(null);
  const scanFrame = useEffectEvent(() => {
    if (!getSimulation().isBarcodeUnreadable) {
      onScan(CODE);
    }
  });

  useEffect(() => {
    const timer = setInterval(() => scanFrame(), SCAN_DELAY_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <SceneView
      canvasRef={canvasRef}
      size={SIZE}
      objectFit="cover"
      drawScene={context => drawBarcodeScene(context, CODE)}
      {...props}
    />
  );
};

export default { ScannerView };
