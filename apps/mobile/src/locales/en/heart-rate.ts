export const heartRate = {};
