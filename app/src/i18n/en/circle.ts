export const circle = {};

export const circleErrors = {};
