import type { DeviceFacts } from '../verification/report';
import { formatMonth } from './format-time';

const SECURITY_LEVEL_TITLES: Record<DeviceFacts['security_level'], string> = {
  StrongBox: 'Secure chip (StrongBox)',
  TEE: 'Secure hardware (TEE)',
  Software: 'No secure hardware',
};

export function describeDevice(device: DeviceFacts | null): string | null {
  if (!device) return null;
  const parts = [SECURITY_LEVEL_TITLES[device.security_level]];
  if (device.android_version) parts.push(`Android ${device.android_version}`);
  if (device.patch_level)
    parts.push(`security patch ${formatMonth(new Date(`${device.patch_level}-01T00:00:00Z`))}`);
  return parts.join(', ');
}
