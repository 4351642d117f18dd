import { translate } from '../../i18n/translate';

export function getRollDirection(rollDeg: number): 'level' | 'starboard' | 'port' {
  if (rollDeg === 0) return 'level';
  return rollDeg > 0 ? 'starboard' : 'port';
}

export function getPitchDirection(pitchDeg: number): 'level' | 'bowUp' | 'bowDown' {
  if (pitchDeg === 0) return 'level';
  return pitchDeg > 0 ? 'bowUp' : 'bowDown';
}

export function describeAttitude(rollDeg: number | null, pitchDeg: number | null): string {
  if (rollDeg === null || pitchDeg === null) return translate('dashboard.attitude.noSummary');
  return translate('dashboard.attitude.summary', {
    roll: translate(`dashboard.attitude.rollSummary.${getRollDirection(rollDeg)}`, {
      angleDeg: Math.abs(rollDeg),
    }),
    pitch: translate(`dashboard.attitude.pitchSummary.${getPitchDirection(pitchDeg)}`, {
      angleDeg: Math.abs(pitchDeg),
    }),
  });
}
