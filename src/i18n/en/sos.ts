export const sos = {};
