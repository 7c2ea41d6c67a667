import type { Clock } from '../services/system-services';

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  getLocalDate() {
    const now = new Date();
    return [now.getFullYear(), now.getMonth() + 1, now.getDate()].map(padToTwoDigits).join('-');
  },
};
