export const myFile = {};
