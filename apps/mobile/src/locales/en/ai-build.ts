export const aiBuild = {};
