export const signIns = '';
