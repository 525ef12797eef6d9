export const viewpoint = {};
