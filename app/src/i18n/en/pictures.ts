export const pictures = {};

export const picturesErrors = {};
