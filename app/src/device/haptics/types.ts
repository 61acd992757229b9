export type Haptics = object;
