export const PLACE_RESOURCES = [];
