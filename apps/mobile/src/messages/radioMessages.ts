import type { RadioErrorCode } from '@linnet/core/errors/radioErrorCodes';

export const RADIO_MESSAGES: Record<RadioErrorCode, string> = {
  station_unreachable: 'This station can’t be reached right now.',
};
