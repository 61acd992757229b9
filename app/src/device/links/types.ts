export type Links = object;
