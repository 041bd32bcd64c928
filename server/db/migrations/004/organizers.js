export const organizers = ``;
