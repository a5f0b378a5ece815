import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { BiometryType } from '../../types/device';

interface Biometry {
  name: string;
  icon: LucideIcon;
}

const BIOMETRIES: Record<BiometryType, Biometry> = {
  faceId: { name: 'Face ID', icon: ScanFace },
  touchId: { name: 'Touch ID', icon: FingerprintPattern },
};

/** Returns null if the device offers the app no biometrics. */
export function useBiometry(): Biometry | null {
  const { biometrics } = useServices().platform;
  const [biometryType, setBiometryType] = useState<BiometryType | null>(null);
  useEffect(() => {
    void biometrics.getBiometryType().then(setBiometryType);
  }, [biometrics]);
  return biometryType && BIOMETRIES[biometryType];
}
