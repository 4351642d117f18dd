export const holeshots = {};
