export const platforms = '';
