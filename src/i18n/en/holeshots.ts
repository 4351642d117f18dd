export const holeshots = { start: 'Start Holeshot' };
